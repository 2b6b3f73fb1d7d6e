name: Pertjetakan Kebajoran
description: Indonesia's first state banknote works, opened in Jakarta in the 1950s and merged into Peruri in 1971.
imprints: [P.N. PERTJETAKAN KEBAJORAN]
