name: Norges Bank Printing Works
description: The central bank's own works in Oslo, which printed Norway's notes until it closed in 2007.
