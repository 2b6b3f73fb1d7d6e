name: Bureau of Engraving and Printing and Forbes Lithograph
description: The United States government's printer and a Boston contractor shared the production of Allied military
  lire.
