name: Bank of Italy Printing Works
description: The bank's own Officina Carte Valori in Rome.
imprints: [OFFICINA DELLA BANCA D'ITALIA]
