name: Casa da Moeda do Brasil
description: Brazil's state mint and printing works, founded in 1694 and based in Rio de Janeiro.
imprints: [CASA DA MOEDA DO BRASIL]
