name: Commercial printers in Athens
description: >-
  Cut off from its foreign suppliers by the occupation, the Bank of Greece turned to local lithographers, among them
  Aspioti-ELKA.
