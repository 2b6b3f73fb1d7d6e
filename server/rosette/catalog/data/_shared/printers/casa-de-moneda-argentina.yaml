name: Casa de Moneda de la Argentina
description: Argentina's state mint and printing works in Buenos Aires, founded in 1875.
