name: De La Rue and Giesecke+Devrient
description: The British and German security printers have each supplied this design, under successive contracts.
