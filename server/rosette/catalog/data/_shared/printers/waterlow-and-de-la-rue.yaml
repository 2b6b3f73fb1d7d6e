name: Waterlow & Sons and De La Rue
description: Waterlow & Sons of London printed the early dates. De La Rue took over its banknote business in 1961 and printed the rest.
