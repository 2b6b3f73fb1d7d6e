id: cn-tibet
name: Government of Tibet
country: Tibet
country_code: CN
region: Asia
years: [1912, 1959]
defunct: true
printed_names: [གནམ་བསྐོས་དགའ་ལྡན་ཕོ་བྲང་ཕྱོགས་ལས་རྣམ་རྒྱལ]
currencies:
  srang: {unit: Srang, plural: Srang, printed: [སྲང]}
history: >-
  The Dalai Lama's government printed notes in Lhasa from about 1912, on handmade paper with snow lions and Buddhist emblems. Each serial
  number was written in by hand. Chinese currency replaced them in 1959.
