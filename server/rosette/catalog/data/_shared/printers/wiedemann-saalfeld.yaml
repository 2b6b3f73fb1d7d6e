name: Wiedemannsche Druckerei
description: >-
  A long-established printing house in Saalfeld that made emergency money for many German towns.
