name: Otto Richters
description: >-
  An Erfurt printer that made the city's Luther notes of 1921.
