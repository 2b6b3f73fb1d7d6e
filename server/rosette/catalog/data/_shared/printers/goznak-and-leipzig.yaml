name: Goznak and the Leipzig security printing works
description: >-
  The first notes of 1948 came from the Soviet Union. East Germany's state printer in Leipzig made the later ones.
