import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Money } from '../../types';

const MIN_YEAR = 1600;
const MAX_YEAR = 2100;
/** Either decimal separator. Three decimals are rejected, because "1,250" is ambiguous. */
const AMOUNT_PATTERN = /^(\d{1,12}|\d{0,12}[.,]\d{1,2})$/;

/** Parses blank text as null, and other text with `schema`. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}

export const requiredTextSchema = z
  .string()
  .trim()
  .min(1, i18n.t('editing.fields.required'));

export const amountSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, ''))
  .min(1, i18n.t('editing.fields.required'))
  .regex(AMOUNT_PATTERN, i18n.t('editing.fields.amountInvalid'))
  .transform(text => Number(text.replace(',', '.')));

export const optionalDateSchema = z.iso.date().nullable();

export const requiredDateSchema = optionalDateSchema.pipe(
  z.string(i18n.t('editing.fields.dateRequired')),
);

export const yearSchema = z
  .string()
  .refine(
    text =>
      /^\d{4}$/.test(text) &&
      Number(text) >= MIN_YEAR &&
      Number(text) <= MAX_YEAR,
    i18n.t('editing.fields.yearInvalid', { min: MIN_YEAR, max: MAX_YEAR }),
  )
  .transform(Number);

export const webUrlSchema = z
  .string()
  .regex(
    /^https?:\/\/[^\s/]+\.[^\s/.]{2,}(\/\S*)?$/i,
    i18n.t('editing.fields.urlInvalid'),
  );

/** The fields that MoneyField edits, for an amount that may be left blank. */
export const optionalMoneyFields = {
  amount: allowBlank(amountSchema),
  currency: z.string(),
};

export function getMoneyDefaults(money: Money | null, defaultCurrency: string) {
  return {
    amount: money?.amount.toString() ?? '',
    currency: money?.currency ?? defaultCurrency,
  };
}

export function toMoney(amount: number | null, currency: string): Money | null {
  return amount === null ? null : { amount, currency };
}
