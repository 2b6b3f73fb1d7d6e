name: Foreign contractors to the Central Reserve Bank of El Salvador
description: Orders went in turn to firms such as the United States Banknote Corporation, De La Rue and the American
  Bank Note Company.
