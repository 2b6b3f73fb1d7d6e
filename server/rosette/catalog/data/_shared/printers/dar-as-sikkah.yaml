name: Dar As-Sikkah
description: The mint and printing works of Bank Al-Maghrib at Salé, opened in 1987.
