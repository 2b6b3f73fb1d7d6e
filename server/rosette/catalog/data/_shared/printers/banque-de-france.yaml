name: Banque de France
description: The French central bank's works at Chamalières, which also prints for much of French-speaking Africa and the Pacific.
