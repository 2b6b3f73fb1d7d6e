name: Casa de Moneda de la Argentina and foreign contractors
description: As inflation raised demand, the state works shared these notes with printers abroad, notably in Brazil and China.
