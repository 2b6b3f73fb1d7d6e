name: Bank of Greece Printing Works
description: The bank's own plant in the Athens suburbs, which has printed Greek notes since 1947.
imprints: [ΙΔΡΥΜΑ ΤΡΑΠΕΖΗΣ ΕΛΛΑΔΟΣ]
