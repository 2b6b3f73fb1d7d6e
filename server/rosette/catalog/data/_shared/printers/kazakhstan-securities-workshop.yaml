name: National Bank of Kazakhstan securities workshop
description: >-
  The central bank's own printing shop, a forerunner of its banknote factory, made the small change notes of 1993.
