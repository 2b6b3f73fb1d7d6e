name: Bank of England Printing Works
description: The Bank's own plant, at Debden in Essex since 1956. De La Rue has run it under contract since 2003.
