name: Central Bank of Egypt printing house
description: Egypt has printed its own notes in Giza since the late 1960s. A newer plant in the New Administrative Capital makes the polymer notes.
