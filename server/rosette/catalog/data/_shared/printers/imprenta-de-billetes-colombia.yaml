name: Imprenta de Billetes
description: The printing works of Colombia's Banco de la República, opened in Bogotá in 1959.
imprints: [IMPRENTA DE BILLETES]
