name: Waterlow and Sons
description: A London engraver of banknotes and stamps, whose security printing business went to De La Rue in 1961.
imprints: [WATERLOW & SONS LIMITED]
