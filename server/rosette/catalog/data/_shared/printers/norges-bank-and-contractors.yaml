name: Norges Bank Printing Works and contractors
description: The bank printed these notes in Oslo until it closed its works in 2007, and then bought them from British
  and French firms.
