name: Oumolat Security Printing
description: The Emirates' banknote works in Abu Dhabi, opened in 2017 and owned by the central bank.
