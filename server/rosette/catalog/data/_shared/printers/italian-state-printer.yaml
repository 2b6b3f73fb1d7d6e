name: Istituto Poligrafico dello Stato
description: Italy's state printing institute in Rome, which made the treasury's small notes.
