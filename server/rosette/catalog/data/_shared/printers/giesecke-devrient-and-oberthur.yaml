name: Giesecke+Devrient and Oberthur
description: The German and French security printers have each supplied this design, under successive contracts.
