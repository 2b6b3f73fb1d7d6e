name: Bulgarian National Bank Printing Works
description: The central bank's printing works in Sofia, opened in 1998 and later run jointly with Oberthur.
