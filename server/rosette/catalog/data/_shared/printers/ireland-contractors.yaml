name: Waterlow, De La Rue and the Central Bank of Ireland
description: >-
  Waterlow & Sons of London printed the early dates and De La Rue the later ones. The central bank's own works in
  Dublin took over between 1974 and 1977.
