name: Postal Printing House (Egypt)
description: The press of Egypt's post office, which printed the last of the government's small currency notes as well as stamps.
