name: Note Printing Australia
description: The Reserve Bank of Australia's printing works near Melbourne, which pioneered polymer notes.
