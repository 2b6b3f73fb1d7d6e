name: Danmarks Nationalbank and Oberthur Fiduciaire
description: The Danish central bank printed these notes in Copenhagen until 2016, and the French firm took over
  in 2018.
