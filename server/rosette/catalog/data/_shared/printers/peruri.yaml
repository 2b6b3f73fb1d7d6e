name: Peruri
description: Indonesia's state security printer and mint, formed in 1971. Its main works are at Karawang in West Java.
imprints: [PERUM PERURI, PERUM PERCETAKAN UANG RI]
