name: Banknote Printing and Minting Works, Kyiv
description: The National Bank of Ukraine's own plant, opened in 1994 and supplied by its paper mill at Malyn.
