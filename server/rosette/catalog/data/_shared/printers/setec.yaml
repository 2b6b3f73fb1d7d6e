name: Bank of Finland Security Printing House
description: The bank's own printing works, founded in 1885 and later known as Setec.
