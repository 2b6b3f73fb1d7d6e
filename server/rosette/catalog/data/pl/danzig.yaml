id: pl-danzig
name: Free City of Danzig
country: Danzig
country_code: PL
region: Europe
years: [1920, 1939]
defunct: true
printed_names: [BANK VON DANZIG, STADTGEMEINDE DANZIG, DANZIGER ZENTRALKASSE]
languages: [de]
currencies:
  gulden: {unit: Gulden, plural: Gulden, printed: [GULDEN, Mark, Pfennige]}
history: The port of Danzig, now Gdańsk, was a free city under the League of Nations between the wars. It shared Germany's
  inflation until 1923 and then adopted a gulden tied to sterling. Its notes are scarce and much sought after.
