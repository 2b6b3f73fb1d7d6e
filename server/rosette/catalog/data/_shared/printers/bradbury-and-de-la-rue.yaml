name: Bradbury Wilkinson and De La Rue
description: Bradbury Wilkinson printed the first of these notes in England, and De La Rue continued after buying
  the firm in 1986.
