name: Joh. Enschedé
description: A Haarlem firm founded in 1703, which printed Dutch notes from 1814.
imprints: [JOH. ENSCHEDÉ EN ZONEN]
