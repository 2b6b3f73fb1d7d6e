name: United States Banknote Corporation and De La Rue
description: The American and British security printers have each supplied this design, under successive contracts.
