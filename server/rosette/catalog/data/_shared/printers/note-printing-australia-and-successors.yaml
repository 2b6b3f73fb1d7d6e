name: Note Printing Australia and later contractors
description: The Reserve Bank of Australia's works printed the first notes of this design. Later orders also went to commercial printers.
