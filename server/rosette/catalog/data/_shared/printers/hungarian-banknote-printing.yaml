name: Hungarian Banknote Printing Company
description: The national bank's printing works in Budapest, known as Pénzjegynyomda, founded in the 1920s to make
  the pengő.
imprints: [MAGYAR PÉNZJEGYNYOMDA]
