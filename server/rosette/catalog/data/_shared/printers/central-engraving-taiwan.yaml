name: Central Engraving and Printing Plant
description: The printing works of Taiwan's central bank near Taipei, descended from a plant founded in Chongqing in 1941.
imprints: [中央印製廠]
