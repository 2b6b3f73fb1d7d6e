name: Bradbury Wilkinson, De La Rue and others
description: Bank Negara Malaysia spread its orders among several European and Canadian firms. The imprint in the margin shows
  which one made a note.
