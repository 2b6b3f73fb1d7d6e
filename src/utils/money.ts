/** Matches the app's only language. In this locale the symbol precedes the number. */
const LOCALE = 'en-US';
const DEFAULT_MINOR_UNIT_DIGITS = 2;
/** Estimates of at least this amount are rounded to whole units. */
const WHOLE_ESTIMATE_MINIMUM = 10;

// Hermes has no formatToParts or compact notation, so only `format` is used.
// Constructing a NumberFormat calls into the platform and is slow on Android.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(LOCALE, options);
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

function formatNumber(
  amount: number,
  digits: number,
  currency?: string,
): string {
  return getNumberFormat({
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(amount);
}

function getMinorUnitDigits(currency: string): number {
  const { maximumFractionDigits } = getNumberFormat({
    style: 'currency',
    currency,
  }).resolvedOptions();
  return maximumFractionDigits ?? DEFAULT_MINOR_UNIT_DIGITS;
}

/** Returns 0 if every amount is whole at the currency's precision, else its minor unit digits. */
function getRequiredDigits(amounts: number[], currency: string): number {
  const digits = getMinorUnitDigits(currency);
  return amounts.every(amount =>
    Number.isInteger(Number(amount.toFixed(digits))),
  )
    ? 0
    : digits;
}

export function formatCount(count: number): string {
  return formatNumber(count, 0);
}

/** Formats an exact amount, such as a price: "$6.99", "€50". */
export function formatMoney(amount: number, currency: string): string {
  return formatNumber(amount, getRequiredDigits([amount], currency), currency);
}

/** Formats an estimated range: "$25–45", "$0.40–1.20", "€50", "< $0.01". */
export function formatEstimateRange(
  low: number,
  high: number,
  currency: string,
): string {
  const minorUnit = 10 ** -getMinorUnitDigits(currency);
  if (high > 0 && high < minorUnit / 2) {
    return `< ${formatMoney(minorUnit, currency)}`;
  }
  const isRounded = low >= 1 && high >= WHOLE_ESTIMATE_MINIMUM;
  const digits = isRounded ? 0 : getRequiredDigits([low, high], currency);
  const lowText = formatNumber(low, digits, currency);
  const highText = formatNumber(high, digits);
  return formatNumber(low, digits) === highText
    ? lowText
    : `${lowText}–${highText}`;
}

export function formatEstimate(amount: number, currency: string): string {
  return formatEstimateRange(amount, amount, currency);
}
