name: Hôtel des Monnaies, Kinshasa
description: The central bank's own printing works in Kinshasa, which has made notes since the 1980s.
