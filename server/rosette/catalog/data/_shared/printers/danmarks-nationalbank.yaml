name: Danmarks Nationalbank Printing Works
description: The Danish central bank's own works in Copenhagen, which printed its notes until 2016.
