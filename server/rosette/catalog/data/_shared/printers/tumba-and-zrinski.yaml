name: Tumba Bruk and Zrinski
description: >-
  Croatia's first notes were made with Sweden's banknote works at Tumba and by the Zrinski printing house in Čakovec.
