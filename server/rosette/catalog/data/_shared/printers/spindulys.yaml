name: Spindulys
description: >-
  A book printer in Kaunas that made Lithuania's temporary coupons from 1991 to 1993.
