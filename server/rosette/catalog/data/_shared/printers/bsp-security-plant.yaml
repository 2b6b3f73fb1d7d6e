name: Bangko Sentral and contractors
description: The Philippine central bank's Security Plant Complex in Quezon City, opened in 1978, shares the printing with
  foreign security printers.
