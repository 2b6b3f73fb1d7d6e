import fc from 'fast-check';

import { formatEstimate, formatEstimateRange, formatMoney } from './money';

const PROPERTY_OPTIONS = { seed: 1 };
const amountArbitrary = fc.double({ min: 0, max: 1e12, noNaN: true });
const currencyArbitrary = fc.constantFrom(
  'USD',
  'EUR',
  'JPY',
  'KWD',
  'IDR',
  'CHF',
);

function parseAmount(text: string): number {
  return Number(text.replace(/[^\d.]/g, ''));
}

describe('formatMoney', () => {
  test.each([
    [6.99, 'USD', '$6.99'],
    [6.5, 'USD', '$6.50'],
    [50, 'EUR', '€50'],
    [1234.4, 'JPY', '¥1,234'],
    [1.25, 'KWD', 'KWD\u00a01.250'],
  ])('formats %d %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  test('keeps any whole number of cents exact', () => {
    fc.assert(
      fc.property(fc.nat(), cents => {
        expect(parseAmount(formatMoney(cents / 100, 'USD'))).toBe(cents / 100);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatEstimateRange', () => {
  test.each([
    [25, 45, '$25–45'],
    [99.6, 1250.2, '$100–1,250'],
    [0.4, 1.2, '$0.40–1.20'],
    [0.25, 40, '$0.25–40.00'],
    [20.1, 20.3, '$20'],
    [0, 0, '$0'],
    [0.0001, 0.002, '< $0.01'],
  ])('formats %d to %d as %s', (low, high, expected) => {
    expect(formatEstimateRange(low, high, 'USD')).toBe(expected);
  });

  test('never shows a lower bound above the upper bound', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        amountArbitrary,
        currencyArbitrary,
        (low, spread, currency) => {
          const [lowText, highText = lowText] = formatEstimateRange(
            low,
            low + spread,
            currency,
          ).split('–');
          expect(parseAmount(lowText)).toBeLessThanOrEqual(
            parseAmount(highText),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('does not call formatToParts, which Hermes lacks', () => {
    const formatToParts = jest.spyOn(
      Intl.NumberFormat.prototype,
      'formatToParts',
    );

    formatEstimateRange(25, 45, 'EUR');

    expect(formatToParts).not.toHaveBeenCalled();
  });
});

test('formatEstimate is within one unit of the amount', () => {
  fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, (amount, currency) => {
      expect(
        Math.abs(parseAmount(formatEstimate(amount, currency)) - amount),
      ).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});
