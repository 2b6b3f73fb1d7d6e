id: at-notgeld
name: Austrian towns and villages (Notgeld)
country: Austria
country_code: AT
region: Europe
years: [1914, 1922]
defunct: true
printed_names: [Kassenschein der Gemeinde, Gutschein der Gemeinde, Marktgemeinde, Kassenschein der Stadtgemeinde, Kleingeldnot]
languages: [de]
currencies:
  heller: {unit: Heller, plural: Heller, printed: [Heller]}
history: >-
  When coins disappeared after the First World War, about a thousand Austrian communities issued small notes, mostly for
  10, 20 and 50 heller. Most date from 1920, show local views and went straight to collectors, so they remain cheap.
