name: Istituto Poligrafico e Zecca dello Stato
description: Italy's state printing works and mint in Rome.
imprints: [ISTITUTO POLIGRAFICO E ZECCA DELLO STATO]
