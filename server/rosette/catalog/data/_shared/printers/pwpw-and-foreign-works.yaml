name: Polish Security Printing Works and foreign printers
description: The first printings were made abroad, in Prague and for some values in Stockholm, and the later ones
  by the state works in Warsaw.
