id: de-notgeld
name: German towns and districts (Notgeld)
country: Germany
country_code: DE
region: Europe
years: [1914, 1924]
defunct: true
printed_names: [Notgeld, Notgeld der Stadt, Gutschein der Stadt, Der Magistrat, Stadtgemeinde, Kriegsnotgeld]
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [Mark, Pfennig, Pfg, Goldmark]}
history: Between 1914 and 1924 thousands of German towns, districts and firms issued emergency money, first to replace hoarded
  coins and later to keep up with inflation. Colorful sets from around 1921 were made mainly for collectors, and most are
  still inexpensive.
