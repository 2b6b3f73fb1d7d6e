name: De La Rue and Takab
description: >-
  De La Rue printed the Islamic Republic's early designs, which Iran's own works, Takab, took over after it opened in the 1980s.
