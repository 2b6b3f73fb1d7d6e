name: Orell Füssli and other contractors
description: >-
  The Zurich security printer shared this series with other European firms, as the central bank put its orders out to tender.
