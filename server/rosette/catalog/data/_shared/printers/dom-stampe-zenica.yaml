name: Dom Štampe, Zenica
description: >-
  A printing house in central Bosnia, which made dinar notes during the war.
