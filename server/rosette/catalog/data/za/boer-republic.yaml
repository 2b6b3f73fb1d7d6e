id: za-boer-republic
name: South African Republic
country: Transvaal
country_code: ZA
region: Africa
years: [1865, 1902]
defunct: true
printed_names: [ZUID-AFRIKAANSCHE REPUBLIEK, GOUVERNEMENTS NOOT]
languages: [nl]
currencies:
  pound: {unit: Pond, plural: Pond, printed: [POND]}
history: >-
  The Boer republic of the Transvaal issued government notes during its war with Britain, first at Pretoria, then
  at Pietersburg and finally in the field. They were signed by hand, and soldiers took many home.
