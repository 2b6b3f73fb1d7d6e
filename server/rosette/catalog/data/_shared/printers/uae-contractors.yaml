name: De La Rue, Oberthur and Oumolat
description: >-
  European firms printed the paper dirhams under successive contracts, until the central bank opened its own works, Oumolat, in Abu Dhabi.
