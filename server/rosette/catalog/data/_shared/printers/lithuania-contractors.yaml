name: American and European contractors
description: >-
  The United States Banknote Corporation printed the first litas notes, dated 1991. Later versions came from European
  firms, among them De La Rue and Giesecke+Devrient.
