import {
  findCountry,
  suggestCountries,
  suggestDenominations,
} from './countrySuggestions';

const turkey = { country: 'Türkiye', countryCode: 'TR', currencies: [] };
const southAfrica = {
  country: 'South Africa',
  countryCode: 'ZA',
  currencies: [{ unit: 'Pound', plural: 'Pounds', code: null }],
};
const countries = [turkey, southAfrica];

test('finds a country regardless of case and accents', () => {
  expect(findCountry(countries, ' turkiye')).toBe(turkey);
});

test('suggests a country by the start of any word', () => {
  expect(suggestCountries(countries, 'afr')).toEqual(['South Africa']);
});

test('completes a number with the country’s units', () => {
  expect(suggestDenominations(southAfrica, '5')).toEqual(['5 Pounds']);
});

test('suggests a name that starts with the text first', () => {
  const names = ['Soviet Union', 'United States'];

  expect(
    suggestCountries(
      names.map(country => ({ ...turkey, country })),
      'uni',
    ),
  ).toEqual(['United States', 'Soviet Union']);
});
