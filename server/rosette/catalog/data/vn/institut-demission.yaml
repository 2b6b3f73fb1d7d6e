id: vn-institut-demission
name: Institut d'Émission des États du Cambodge, du Laos et du Viet-Nam
country: French Indochina
country_code: VN
region: Asia
years: [1952, 1954]
defunct: true
printed_names: [INSTITUT D'ÉMISSION DES ÉTATS DU CAMBODGE DU LAOS ET DU VIET-NAM]
languages: [fr, vi]
currencies:
  piastre: {unit: Piastre, plural: Piastres, printed: [PIASTRE, PIASTRES, ĐỒNG]}
history: >-
  In the last years of French rule a joint institute issued piastres for the three states of Indochina. Each value came in Cambodian,
  Lao and Vietnamese versions, all valid throughout the union until national banks took over.
