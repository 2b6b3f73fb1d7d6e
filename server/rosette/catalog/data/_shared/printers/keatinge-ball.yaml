name: Keatinge & Ball
description: The leading engravers of Confederate notes, based in Columbia, South Carolina. Other Southern firms, such as Evans & Cogswell, printed many notes from their designs.
imprints: [KEATINGE & BALL]
