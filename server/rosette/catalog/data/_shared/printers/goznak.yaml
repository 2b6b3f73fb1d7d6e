name: Goznak
description: Russia's state security printer, founded in St Petersburg in 1818 as the Expedition for the Production
  of State Papers. It prints in Moscow and Perm.
imprints: [ГОЗНАК]
