name: Polish Security Printing Works
description: Poland's state security printer, known as PWPW, founded in Warsaw in 1919.
imprints: [PWPW]
