name: Giesecke+Devrient and the Hôtel des Monnaies
description: The Munich firm and the central bank's own works in Kinshasa both printed this design. The imprint on the back tells them apart.
