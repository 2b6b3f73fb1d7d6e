name: National Bank of Romania Printing Works
description: The central bank's own works in Bucharest, the first in Europe to print a full series on polymer.
