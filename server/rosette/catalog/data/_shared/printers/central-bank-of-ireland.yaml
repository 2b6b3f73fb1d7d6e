name: Central Bank of Ireland Currency Centre
description: The bank's own printing works at Sandyford in Dublin, opened in the 1970s.
