name: Bureau of Engraving and Printing and private bank note companies
description: The Treasury shared the work with private engravers, such as the American and National Bank Note Companies,
  so that no one firm made a whole note.
