name: Davlat Belgisi
description: Uzbekistan's state security printer and mint in Tashkent.
