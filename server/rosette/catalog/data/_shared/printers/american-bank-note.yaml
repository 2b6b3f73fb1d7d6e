name: American Bank Note Company
description: A New York engraving house formed in 1858, which printed notes for much of Latin America and China.
imprints: [AMERICAN BANK NOTE COMPANY]
