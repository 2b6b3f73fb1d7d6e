id: cz-bohemia-moravia
name: Protectorate of Bohemia and Moravia
country: Bohemia and Moravia
country_code: CZ
region: Europe
years: [1939, 1945]
defunct: true
printed_names: [PROTEKTORAT BÖHMEN UND MÄHREN, PROTEKTORÁT ČECHY A MORAVA, NATIONALBANK FÜR BÖHMEN UND MÄHREN, NÁRODNÍ BANKA
    PRO ČECHY A MORAVU]
languages: [de, cs]
currencies:
  koruna: {unit: Koruna, plural: Korun, printed: [KRONEN, KRONE, KORUN, KORUNA]}
history: Germany occupied the Czech lands in March 1939 and gave them notes with German above Czech. They were finely engraved
  in Prague. Many survivors are perforated with the word SPECIMEN, having been sold to collectors after the war.
