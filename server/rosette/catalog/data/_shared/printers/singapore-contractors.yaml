name: Note Printing Australia and European printers
description: >-
  Singapore has no banknote works. It orders its paper and polymer notes by tender from security printers in Australia and Europe.
