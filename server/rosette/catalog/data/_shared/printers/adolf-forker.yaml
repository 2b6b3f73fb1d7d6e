name: Adolf Forker
description: >-
  A Leipzig printer that made colorful emergency notes for German towns in the early 1920s.
