name: VEB Wertpapierdruckerei, Leipzig
description: East Germany's state security printer, formed from the nationalized Leipzig works of Giesecke & Devrient.
