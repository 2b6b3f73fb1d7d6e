id: id-netherlands-indies
name: Government of the Netherlands Indies
country: Netherlands Indies
country_code: ID
region: Asia
years: [1919, 1949]
defunct: true
printed_names: [NEDERLANDSCH-INDIË, NEDERLANDSCH-INDISCHE GOUVERNEMENTSGULDEN]
languages: [nl, id]
currencies:
  gulden: {unit: Gulden, plural: Gulden, printed: [GULDEN, ROEPIAH, CENT]}
history: >-
  The colonial government issued small notes when silver ran short, and a full series dated 1943 for its return after the Japanese occupation.
  Indonesian republicans refused that issue, which shows Queen Wilhelmina and was printed in New York.
