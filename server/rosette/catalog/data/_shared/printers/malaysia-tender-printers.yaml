name: Giesecke+Devrient, Oberthur and others
description: >-
  Bank Negara Malaysia puts each order out to tender, so one design may come from several foreign security printers.
