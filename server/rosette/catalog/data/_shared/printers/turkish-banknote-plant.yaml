name: Central Bank of Türkiye Banknote Printing Plant
description: The central bank's own works in Ankara, which has printed Turkish notes since the late 1950s.
imprints: [TÜRKİYE CUMHURİYET MERKEZ BANKASI BANKNOT MATBAASI]
