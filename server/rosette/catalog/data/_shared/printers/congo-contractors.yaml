name: Hôtel des Monnaies and foreign contractors
description: The central bank's works in Kinshasa shared these notes with Giesecke+Devrient and other foreign firms. The imprint names the printer.
