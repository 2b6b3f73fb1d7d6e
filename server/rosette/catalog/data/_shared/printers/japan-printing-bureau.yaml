name: National Printing Bureau of Japan
description: Japan's state printer, founded in 1871, which makes its own paper and prints every Bank of Japan note.
imprints: [国立印刷局製造, 大蔵省印刷局製造]
