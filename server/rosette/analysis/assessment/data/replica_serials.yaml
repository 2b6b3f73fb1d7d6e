# Serials that props and reproductions repeat. `face_value` limits a short serial to one denomination.
# Reported by the police of Ocean City, Maryland.
- {country_code: US, serial: PR10008679P}
- {country_code: US, serial: CP01105192L}
# The souvenir $1,000 note of the Bank of the United States, dated 1840.
- {country_code: US, serial: '8894', face_value: 1000}
