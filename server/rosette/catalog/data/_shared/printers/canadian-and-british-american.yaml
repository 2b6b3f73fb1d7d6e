name: Canadian Bank Note and British American Bank Note
description: Two Ottawa firms that divided the Bank of Canada's orders between them from 1935 to 2012.
imprints: [CANADIAN BANK NOTE COMPANY LIMITED, BRITISH AMERICAN BANK NOTE COMPANY LIMITED]
