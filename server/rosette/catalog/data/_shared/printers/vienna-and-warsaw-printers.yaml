name: Austrian State Printing House and Warsaw printers
description: >-
  The state printer in Vienna designed these notes and shared their printing with firms in Warsaw.
