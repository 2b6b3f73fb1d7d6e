name: Orell Füssli
description: A Zurich printing house dating from 1519, and the sole printer of Swiss notes since the 1970s.
imprints: [ORELL FÜSSLI]
