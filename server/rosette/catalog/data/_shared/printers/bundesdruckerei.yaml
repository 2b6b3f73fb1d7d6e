name: Bundesdruckerei
description: Germany's federal printing works in Berlin, the successor of the Reichsdruckerei.
imprints: [BUNDESDRUCKEREI]
