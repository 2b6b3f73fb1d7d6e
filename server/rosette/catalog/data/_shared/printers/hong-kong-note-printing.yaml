name: Hong Kong Note Printing
description: The plant at Tai Po, bought by the government from De La Rue in 1996, which prints the notes of all three issuing
  banks.
imprints: [HONG KONG NOTE PRINTING LIMITED]
