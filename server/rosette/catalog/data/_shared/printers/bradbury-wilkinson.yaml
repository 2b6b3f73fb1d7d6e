name: Bradbury Wilkinson
description: An English engraver of banknotes and stamps, based at New Malden until De La Rue bought it in 1986.
imprints: ['BRADBURY, WILKINSON & CO']
