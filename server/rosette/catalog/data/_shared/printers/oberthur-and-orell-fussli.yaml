name: Oberthur, Orell Füssli and other contractors
description: The central bank orders each printing by tender from foreign security printers.
