id: az-nagorno-karabakh
name: Nagorno-Karabakh
country: Nagorno-Karabakh
country_code: AZ
region: Asia
years: [2004, 2004]
defunct: true
printed_names: [NAGORNO-KARABAKH, ԼԵՌՆԱՅԻՆ ՂԱՐԱԲԱՂ]
languages: [en, hy]
currencies:
  dram: {unit: Dram, plural: Drams, printed: [DRAM, DRAMS]}
history: The unrecognized Armenian republic in Karabakh, which ceased to exist in 2023, used Armenia's currency. Notes of
  two and ten drams with religious scenes were issued in its name in 2004, and were sold to collectors rather than spent.
