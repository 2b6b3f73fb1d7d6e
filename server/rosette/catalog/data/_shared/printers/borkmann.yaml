name: R. Borkmann
description: >-
  A Weimar printer that made emergency notes for its own town.
