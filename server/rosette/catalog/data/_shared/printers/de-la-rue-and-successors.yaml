name: De La Rue and later contractors
description: De La Rue printed the first notes of this design. Later orders were put out to tender among several European
  security printers.
