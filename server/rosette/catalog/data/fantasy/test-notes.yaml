id: fantasy-test-notes
name: Security printers and cash machine makers
country: Test note
country_code: null
region: None
years: [1920, null]
printed_names: [TEST NOTE, TESTNOTE, HOUSE NOTE, TEST BILL, ATM TEST, TESTGELD, WINCOR NIXDORF, SIEMENS NIXDORF, DIEBOLD, ТЕСТОВАЯ БАНКНОТА]
languages: [en]
currencies:
  unit: {unit: Unit, plural: Units, printed: [UNITS]}
history: >-
  Security printers make sample notes to show off new features, and makers of cash machines print dummies of the right
  size and stiffness to test them. Neither kind is money, but both are collected, especially finely engraved samples.
