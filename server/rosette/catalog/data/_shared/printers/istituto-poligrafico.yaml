name: Istituto Poligrafico dello Stato
description: Italy's state printing works in Rome, later joined with the mint as the Istituto Poligrafico e Zecca dello Stato.
imprints: [ISTITUTO POLIGRAFICO E ZECCA DELLO STATO]
