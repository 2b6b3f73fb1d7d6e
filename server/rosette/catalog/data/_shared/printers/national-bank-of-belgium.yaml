name: National Bank of Belgium Printing Works
description: The bank's own works in Brussels, which printed notes from 1851 until 2020.
