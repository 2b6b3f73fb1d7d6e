name: National Bank of Cambodia printing house
description: The central bank's own works in Phnom Penh, which printed the small denominations of the late 1990s.
