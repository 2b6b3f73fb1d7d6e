name: Oberthur, PWPW and other contractors
description: >-
  Georgia has no banknote works. Oberthur, Enschedé, Giesecke+Devrient and Poland's PWPW are among the firms that have
  printed the lari.
