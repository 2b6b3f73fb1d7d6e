name: American Bank Note Company and Giesecke+Devrient
description: An American firm printed the first issue, and the German firm the later reprints.
