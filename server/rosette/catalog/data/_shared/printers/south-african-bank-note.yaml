name: South African Bank Note Company
description: The Reserve Bank's printing subsidiary in Pretoria, founded in 1958 as a joint venture with Bradbury Wilkinson.
