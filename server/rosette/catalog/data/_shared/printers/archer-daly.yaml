name: Archer & Daly
description: A Richmond firm formed to print Confederate postage stamps. The fifty-cent notes were its only paper money.
