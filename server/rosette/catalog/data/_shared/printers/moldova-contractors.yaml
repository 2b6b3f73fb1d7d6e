name: French and British contractors
description: >-
  Moldova has no banknote works. The first lei were printed in France, and De La Rue has supplied later orders.
