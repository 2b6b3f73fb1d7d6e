name: Tudor Press
description: A Boston lithographer that printed the first Military Payment Certificates under contract to the Bureau of Engraving and Printing.
