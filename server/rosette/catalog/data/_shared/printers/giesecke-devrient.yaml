name: Giesecke+Devrient
description: A German security printer founded in Leipzig in 1852 and based in Munich since 1948.
imprints: [GIESECKE & DEVRIENT]
