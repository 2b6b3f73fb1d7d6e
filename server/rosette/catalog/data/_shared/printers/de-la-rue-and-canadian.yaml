name: De La Rue and Canadian Bank Note
description: The British and Canadian security printers have each supplied this design, under successive contracts.
