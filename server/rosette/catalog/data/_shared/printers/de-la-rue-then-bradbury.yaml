name: De La Rue, then Bradbury Wilkinson
description: >-
  Two English security printers made the same design in turn, and collectors treat their work as separate varieties.
