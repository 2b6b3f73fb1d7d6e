name: Foreign contractors to the Central Bank of Venezuela
description: Before it opened its own works, the bank ordered notes from firms such as the American Bank Note Company,
  De La Rue and Bundesdruckerei.
