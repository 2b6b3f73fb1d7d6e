name: China Banknote, Oberthur, Peruri and others
description: >-
  Nepal Rastra Bank awards each order to the lowest bidder. European and Indonesian printers won the earlier contracts, and China's state printer most since 2016.
