name: Security Printing Corporation (Bangladesh)
description: Bangladesh's state banknote works at Gazipur, north of Dhaka, in production since 1988.
