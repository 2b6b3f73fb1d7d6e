id: fantasy-school-money
name: School suppliers and toy makers
country: Play money
country_code: null
region: None
years: [1950, null]
printed_names:
  - BILLETE DIDÁCTICO
  - BILLETE EDUCATIVO
  - BILLETE DE JUGUETE
  - DINHEIRO DE BRINQUEDO
  - BILLET FACTICE
  - RECHENGELD
  - SPEELGELD
  - LEKSAKSPENGAR
  - JÁTÉKPÉNZ
  - OYUN PARASI
  - DÜĞÜN PARASI
  - UANG MAINAN
  - MANORANJAN BANK
  - こども銀行
  - 子供銀行
  - 玩具銀行
  - 어린이은행
currencies:
  unit: {unit: Unit, plural: Units, printed: [POINTS]}
history: >-
  Imitations of the local currency are sold in most countries for arithmetic lessons, toy shops and weddings. They follow
  the real design loosely, on ordinary paper, and carry a word in the local language that marks them as toys.
