name: British American Bank Note Company
description: A Canadian security printer founded in 1866, later called BA International. It shared Canada's banknote work until 2012.
imprints: [BRITISH AMERICAN BANK NOTE COMPANY LIMITED]
