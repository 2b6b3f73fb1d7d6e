name: Banque de France and Oberthur
description: The French central bank's works at Chamalières and the private firm Oberthur have both printed CFA francs.
