name: De La Rue and other foreign printers
description: Estonia had no banknote works. De La Rue made most kroon notes, and American and German firms made
  the rest.
