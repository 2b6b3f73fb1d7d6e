name: De La Rue and Hong Kong Note Printing
description: One plant at Tai Po printed these notes, under De La Rue until 1996 and then as the government's Hong Kong Note
  Printing.
