name: Reserve Bank of Rhodesia
description: The bank's own works in Salisbury, now Harare, set up after sanctions cut the country off from foreign printers.
