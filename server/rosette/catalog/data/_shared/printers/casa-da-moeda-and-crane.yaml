name: Casa da Moeda do Brasil and Crane Currency
description: The Brazilian mint printed most of these notes, and Crane Currency made one order abroad.
