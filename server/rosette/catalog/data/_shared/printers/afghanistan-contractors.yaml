name: Giesecke+Devrient, De La Rue and others
description: >-
  Giesecke+Devrient printed the first notes of 2002. De La Rue took over in 2008, and later orders went to Poland's PWPW and to Oberthur.
