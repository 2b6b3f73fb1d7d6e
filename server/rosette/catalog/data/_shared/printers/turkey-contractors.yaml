name: British printers and the Turkish banknote plant
description: >-
  British firms, among them De La Rue and Bradbury Wilkinson, printed the first notes of this design. The central
  bank's own plant in Ankara made later ones.
