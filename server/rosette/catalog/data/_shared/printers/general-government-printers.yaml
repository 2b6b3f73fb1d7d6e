name: Printing works in Warsaw, Kraków and Vienna
description: >-
  The occupation issue was divided among the security printing works in Warsaw, the issuing bank's plant in Kraków and
  the state printer in Vienna.
