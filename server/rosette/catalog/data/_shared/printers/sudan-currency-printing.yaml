name: Sudan Currency Printing Press
description: The central bank's own works in Khartoum, which began printing Sudan's notes in the 1990s.
