# Serials that props and reproductions repeat. `face_value` limits a short serial to one denomination.
# Reported by the police of Ocean City, Maryland.
- {country_code: US, serial: PR10008679P}
- {country_code: US, serial: CP01105192L}
# Reported by the police of Pocomoke City, Maryland.
- {country_code: US, serial: JE62455000B}
# Reported by the police of Parachute, Colorado.
- {country_code: US, serial: G39276203A, face_value: 100}
# The souvenir $1,000 note of the Bank of the United States, dated 1840.
- {country_code: US, serial: '8894', face_value: 1000}
