name: De La Rue and Harrison
description: Two British security printers shared this issue. The imprint in the margin shows which one made a note.
imprints: [THOMAS DE LA RUE AND COMPANY LIMITED, HARRISON & SONS LIMITED]
