name: Státní tiskárna cenin
description: The state securities printing works in Prague, founded in 1928, which also supplied Cuba and other socialist countries.
