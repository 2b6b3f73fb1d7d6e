name: Foreign contractors to the Central Reserve Bank of Peru
description: Peru has no banknote works and orders each batch by tender, from firms such as De La Rue, Giesecke+Devrient and Oberthur. The imprint names the printer.
