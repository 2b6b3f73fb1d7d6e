name: 11 Oktomvri, Prilep
description: >-
  A commercial printing house in Prilep, which made Macedonia's first notes in secret.
