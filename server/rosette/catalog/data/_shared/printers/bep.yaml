name: Bureau of Engraving and Printing
description: The United States Treasury's own printing works, founded in 1862, with plants in Washington, D.C. and Fort Worth, Texas.
imprints: [BUREAU OF ENGRAVING AND PRINTING]
