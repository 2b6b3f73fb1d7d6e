name: China Banknote Printing and Minting
description: The state corporation whose plants print the renminbi, and notes for several other countries.
