name: De La Rue and the Kyiv banknote works
description: >-
  De La Rue printed for Ukraine until the National Bank's own plant, opened in 1994, took the work over.
