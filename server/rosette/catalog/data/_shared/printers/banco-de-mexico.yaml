name: Banco de México printing works
description: The Mexican central bank has printed its own notes in Mexico City since 1969, and opened a second plant in Jalisco in 2018.
