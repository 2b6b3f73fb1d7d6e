name: National Banknote Printing Plant of Vietnam
description: The State Bank of Vietnam's own printing works in Hanoi, which makes both paper and polymer notes.
