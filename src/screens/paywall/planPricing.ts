import { i18n } from '../../i18n';
import type { Plan } from '../../types';
import { formatMoney } from '../../utils/money';

const MONTHS_PER_YEAR = 12;

export function formatPlanPrice({ id, price }: Plan): string {
  return i18n.t(`paywall.price.${id}`, {
    price: formatMoney(price.amount, price.currency),
  });
}

/** Returns the whole percent that `plan` saves over a year of the monthly plan, or 0. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'annual' || !monthlyPlan?.price.amount) {
    return 0;
  }
  const yearOfMonthlyPayments = monthlyPlan.price.amount * MONTHS_PER_YEAR;
  return Math.max(
    0,
    Math.floor(100 * (1 - plan.price.amount / yearOfMonthlyPayments)),
  );
}
