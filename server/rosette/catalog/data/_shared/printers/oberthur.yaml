name: Oberthur Fiduciaire
description: A French security printer, founded in Rennes in 1842, that supplies some seventy central banks.
imprints: [OBERTHUR]
