name: Harrison and the Kazakhstan banknote factory
description: >-
  Harrison & Sons printed the first tenge in England. The National Bank's own factory in Almaty, opened in 1995, took
  the work over.
