name: De La Rue and Bradbury Wilkinson
description: These two British security printers held the contract at different times. De La Rue bought its rival in 1986.
