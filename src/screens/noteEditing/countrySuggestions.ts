import type { Schemas } from '../../types';

type Country = Schemas['CatalogCountry'];

const MAX_SUGGESTION_COUNT = 4;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Finds the country named `text`, ignoring case and accents. */
export function findCountry(
  countries: Country[],
  text: string,
): Country | undefined {
  return countries.find(({ country }) => foldText(country) === foldText(text));
}

/** Lists the names with a word that starts with `text`, until `text` is a whole name. */
export function suggestCountries(countries: Country[], text: string): string[] {
  const prefix = foldText(text);
  if (prefix === '' || findCountry(countries, text)) {
    return [];
  }
  const findWordIndex = (name: string) =>
    ` ${foldText(name)}`.indexOf(` ${prefix}`);
  return countries
    .map(({ country }) => country)
    .filter(name => findWordIndex(name) !== -1)
    .sort((first, second) => findWordIndex(first) - findWordIndex(second))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Completes a bare number with each of the country's currency units. */
export function suggestDenominations(
  country: Country | undefined,
  text: string,
): string[] {
  const number = text.trim();
  if (!country || !/^\d[\d.,]*$/.test(number)) {
    return [];
  }
  const names = country.currencies.map(
    ({ unit, plural }) => `${number} ${number === '1' ? unit : plural}`,
  );
  return [...new Set(names)].slice(0, MAX_SUGGESTION_COUNT);
}
