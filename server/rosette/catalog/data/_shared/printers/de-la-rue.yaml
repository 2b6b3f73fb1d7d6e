name: De La Rue
description: A British firm that has printed paper money since 1860 and supplies central banks around the world.
imprints: [THOMAS DE LA RUE & COMPANY LIMITED, DE LA RUE]
