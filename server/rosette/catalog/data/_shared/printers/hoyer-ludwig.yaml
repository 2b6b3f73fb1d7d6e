name: Hoyer & Ludwig
description: A Richmond firm of lithographers that printed many of the Confederacy's early notes and stamps.
imprints: [HOYER & LUDWIG]
