name: American Bank Note Company and De La Rue
description: The New York and London firms each printed this design. The imprint in the bottom margin tells which made a given note.
