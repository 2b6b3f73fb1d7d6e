id: in-hyderabad
name: Government of Hyderabad
country: Hyderabad
country_code: IN
region: Asia
years: [1918, 1953]
defunct: true
printed_names: [GOVERNMENT OF HYDERABAD, سرکار عالی]
languages: [en_IN]
currencies:
  rupee: {unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES, روپیہ]}
history: >-
  Hyderabad was the only Indian princely state with a lasting paper currency. The Nizam's Osmania rupees were lettered mainly in Urdu
  and dated by the Fasli era. They were withdrawn in the 1950s after India annexed the state.
