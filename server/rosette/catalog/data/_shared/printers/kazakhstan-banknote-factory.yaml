name: Banknote Factory of Kazakhstan
description: The National Bank's printing works in Almaty, opened in 1995.
