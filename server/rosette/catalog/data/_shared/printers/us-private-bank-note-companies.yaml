name: American and National Bank Note Companies
description: Two New York engraving firms that shared the printing of the first federal paper money, before the Treasury had presses of its own.
imprints: [NATIONAL BANK NOTE CO.]
