name: De La Rue and PWPW
description: De La Rue printed the first of these notes in Britain, and the Polish Security Printing Works in Warsaw
  took over.
