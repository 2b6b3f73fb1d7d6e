name: De La Rue, Enschedé, OeBS and Giesecke+Devrient
description: >-
  Armenia has no banknote works. British, Dutch, Austrian and German firms shared the successive printings of its
  second series.
