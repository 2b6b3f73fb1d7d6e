name: Forbes Lithograph and Soviet state printers
description: Forbes of Boston printed the American supply. The Soviet Union printed its own from duplicate plates.
