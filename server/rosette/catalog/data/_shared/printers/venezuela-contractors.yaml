name: Casa de la Moneda de Venezuela and foreign contractors
description: The central bank's works at Maracay could not keep up with inflation, so several foreign security printers produced the same designs.
