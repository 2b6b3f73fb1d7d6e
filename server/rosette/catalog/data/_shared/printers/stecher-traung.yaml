name: Stecher-Traung Lithograph Corporation
description: >-
  A San Francisco printer of fruit crate labels and seed packets, which made the Allied military yen under government supervision.
