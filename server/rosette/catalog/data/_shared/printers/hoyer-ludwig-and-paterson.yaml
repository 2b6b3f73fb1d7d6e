name: Hoyer & Ludwig and J. T. Paterson
description: The Richmond lithographers Hoyer & Ludwig printed this design first. J. T. Paterson continued it in
  Columbia, South Carolina.
