name: Rīgas Paraugtipogrāfija
description: >-
  A printing house in Riga, which made Latvia's temporary rubles of 1992.
