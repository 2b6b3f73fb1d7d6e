name: Bank of Thailand Note Printing Works
description: The central bank's own works, opened in Bangkok in 1969 and since moved to Nakhon Pathom.
