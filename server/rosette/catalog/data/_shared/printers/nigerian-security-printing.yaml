name: Nigerian Security Printing and Minting
description: Nigeria's state-controlled mint and printing works, founded in 1963, with plants in Lagos and Abuja.
