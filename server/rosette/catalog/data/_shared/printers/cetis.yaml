name: Cetis
description: A security printer in Celje, Slovenia, which made the first money of Slovenia and of Bosnia.
