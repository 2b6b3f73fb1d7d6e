name: Goznak, Giesecke+Devrient and others
description: >-
  The Banque du Liban chooses a foreign printer by tender for each order, so notes of one design differ in small details.
