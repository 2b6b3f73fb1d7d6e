name: Security Printing and Minting Organization of Iran
description: The central bank's own works near Tehran, known as Takab, which has printed Iran's notes since the 1980s.
