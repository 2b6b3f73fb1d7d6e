name: India's government presses
description: The government's presses at Nashik, printing notes since 1928, and Dewas, opened in the 1970s. Both now belong
  to SPMCIL.
