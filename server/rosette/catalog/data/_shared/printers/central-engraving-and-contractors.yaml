name: Central Engraving and Printing Plant and contractors
description: >-
  China's state works could not keep pace with inflation, so Shanghai firms such as the Chung Hwa Book Company printed the same designs.
