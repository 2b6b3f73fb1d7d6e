name: KOMSCO
description: The Korea Minting and Security Printing Corporation, the state firm founded in 1951 that makes South Korea's
  notes and coins.
imprints: [한국조폐공사 제조]
