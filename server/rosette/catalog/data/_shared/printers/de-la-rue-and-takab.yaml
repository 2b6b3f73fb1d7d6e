name: De La Rue and Takab
description: De La Rue and Iran's own works, Takab, which opened in the 1980s, have both printed the Islamic Republic's
  notes. Catalogs differ on which made a given issue.
