name: Japan's Printing Bureau and private printers
description: >-
  The state works could not meet demand during and just after the war, so commercial firms such as Toppan printed notes to its designs.
