name: Fidelity Printers and Refiners
description: The Reserve Bank of Zimbabwe's printing works in Harare, which ran day and night during the hyperinflation.
