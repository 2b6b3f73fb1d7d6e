import { createFxRates } from '../../dev/fixtures/account';
import { createDisplayCurrency } from './displayCurrency';

function createEuroDisplay({
  asOf,
  isOffline = false,
}: { asOf?: string; isOffline?: boolean } = {}) {
  const rate = createFxRates(asOf).find(({ currency }) => currency === 'EUR');
  return createDisplayCurrency({ preferredCurrency: 'EUR', rate, isOffline });
}

test('converts a range from USD', () => {
  expect(
    createEuroDisplay().formatValue({ lowUsd: 100, highUsd: 200, exact: null }),
  ).toBe('€80–160');
});

test('shows a face value exactly in its own currency after the rate has moved', () => {
  const value = {
    lowUsd: 58,
    highUsd: 58,
    exact: { amount: 50, currency: 'EUR' },
  };

  expect(createEuroDisplay().formatValue(value)).toBe('€50');
});

test('has no notice for a fresh rate', () => {
  expect(createEuroDisplay().rateNotice).toBeNull();
});

test('dates a stale rate', () => {
  expect(createEuroDisplay({ asOf: '2020-03-01' }).rateNotice).toBe(
    'EUR rate as of Mar\u00a01,\u00a02020',
  );
});

test('dates a fresh rate while offline', () => {
  expect(createEuroDisplay({ isOffline: true }).rateNotice).toMatch(
    /^EUR rate as of/,
  );
});

test('shows USD, and says so, while the rate is missing', () => {
  const display = createDisplayCurrency({
    preferredCurrency: 'EUR',
    rate: undefined,
    isOffline: false,
  });

  expect([display.formatUsd(10), display.rateNotice]).toEqual([
    '$10',
    'Shown in USD until the EUR rate loads',
  ]);
});
