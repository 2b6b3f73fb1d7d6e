name: Canadian Bank Note Company
description: An Ottawa security printer, founded in 1897 as a branch of the American Bank Note Company. It prints Canada's and New Zealand's polymer notes.
imprints: [CANADIAN BANK NOTE COMPANY LIMITED]
