name: De La Rue, Oberthur and other contractors
description: The central bank reordered this design by tender from several security printers. The imprint in the margin tells which made a given note.
