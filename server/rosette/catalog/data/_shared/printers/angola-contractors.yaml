name: Giesecke+Devrient, Goznak and Crane Currency
description: Angola divided the order for this series among German, Russian and American security printers.
