import dayjs from 'dayjs';

import { i18n } from '../i18n';
import type { FxRate, ValueRange } from '../types';
import { formatDate } from './dates';
import { formatEstimate, formatEstimateRange, formatMoney } from './money';

const BASE_CURRENCY = 'USD';
/** A rate has a date but no time, so yesterday's rate may be under 24 hours old. */
const MAX_FRESH_RATE_AGE_DAYS = 1;

export interface DisplayCurrency {
  /** The preferred currency, or USD while its rate is not known. */
  currency: string;
  /** Explains a stale or missing rate. */
  rateNotice: string | null;
  /** Converts and formats an exact USD amount, such as a sale price. */
  formatUsd(amountUsd: number): string;
  formatUsdEstimate(amountUsd: number): string;
  formatValue(value: Pick<ValueRange, 'lowUsd' | 'highUsd' | 'exact'>): string;
}

interface Options {
  preferredCurrency: string;
  rate: FxRate | undefined;
  isOffline: boolean;
}

function getRateNotice({
  preferredCurrency: currency,
  rate,
  isOffline,
}: Options): string | null {
  if (currency === BASE_CURRENCY) {
    return null;
  }
  if (!rate) {
    return i18n.t('common.rateUnavailable', { currency });
  }
  const isStale = dayjs().diff(rate.asOf, 'day') > MAX_FRESH_RATE_AGE_DAYS;
  return isOffline || isStale
    ? i18n.t('common.rateAsOf', { currency, date: formatDate(rate.asOf) })
    : null;
}

export function createDisplayCurrency(options: Options): DisplayCurrency {
  const { currency, perUsd } = options.rate ?? {
    currency: BASE_CURRENCY,
    perUsd: 1,
  };
  return {
    currency,
    rateNotice: getRateNotice(options),
    formatUsd: amountUsd => formatMoney(amountUsd * perUsd, currency),
    formatUsdEstimate: amountUsd =>
      formatEstimate(amountUsd * perUsd, currency),
    formatValue: ({ lowUsd, highUsd, exact }) =>
      exact?.currency === currency
        ? formatMoney(exact.amount, currency)
        : formatEstimateRange(lowUsd * perUsd, highUsd * perUsd, currency),
  };
}
