name: Harrison and Sons
description: A British printer of stamps and banknotes at High Wycombe, bought by De La Rue in 1997.
imprints: [HARRISON & SONS LIMITED]
