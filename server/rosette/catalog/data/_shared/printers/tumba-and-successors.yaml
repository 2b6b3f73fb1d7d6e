name: Tumba Bruk and later contractors
description: Sweden's banknote works at Tumba printed the first notes of this design. Later orders went to other security printers.
