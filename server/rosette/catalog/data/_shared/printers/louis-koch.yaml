name: Louis Koch
description: >-
  A Halberstadt printer that supplied collectors' emergency notes to small German towns.
