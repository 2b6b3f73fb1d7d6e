name: Tumba Bruk
description: The Swedish central bank's paper mill and printing works, founded in 1755 and sold to Crane in 2002.
