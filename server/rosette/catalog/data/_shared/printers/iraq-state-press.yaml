name: Iraqi state presses
description: Presses in Baghdad that made Iraq's notes by offset under the sanctions of 1990 to 2003, when foreign security
  printers could not be used.
