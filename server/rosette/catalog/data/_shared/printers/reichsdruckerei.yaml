name: Reichsdruckerei
description: The German state printing office, founded in Berlin in 1879 and succeeded by the Bundesdruckerei.
