"""One note: its report, its value and the input of its owner."""
