id: id-javasche-bank
name: De Javasche Bank
country: Netherlands Indies
country_code: ID
region: Asia
years: [1828, 1953]
defunct: true
printed_names: [DE JAVASCHE BANK]
languages: [nl, id]
currencies:
  gulden: {unit: Gulden, plural: Gulden, printed: [GULDEN, ROEPIAH]}
history: >-
  The Java Bank issued the gulden of the Dutch East Indies from 1828. Its notes of the 1930s, with Javanese dancers, are much admired.
  Indonesia nationalized it and renamed it Bank Indonesia in 1953.
