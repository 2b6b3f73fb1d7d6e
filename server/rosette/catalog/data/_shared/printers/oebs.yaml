name: Austrian Banknote and Security Printing Works
description: The Austrian central bank's printing works in Vienna, known today as OeBS.
