name: American Bank Note Company, Waterlow & Sons and De La Rue
description: The New York firm and the two London firms held the contract at different times.
