import type { AxiosInstance } from 'axios';

import type { Billing } from '../src/services/billing';

export const FAKE_BILLING_RESULTS = [
  'success',
  'cancel',
  'failure',
  'expired',
] as const;

export type FakeBillingResult = (typeof FAKE_BILLING_RESULTS)[number];

/**
 * Wraps `billing` so that a purchase ends with the result of `getResult`, or
 * is left to `billing` if that is null. Only the development server has /dev/plan.
 */
export function createFakeBilling(
  billing: Billing,
  http: AxiosInstance,
  getResult: () => FakeBillingResult | null,
): Billing {
  return {
    ...billing,

    async getPlans() {
      const offer = await billing.getPlans();
      return getResult() === null
        ? offer
        : { ...offer, isCheckoutAvailable: true };
    },

    async purchase(planId) {
      switch (getResult()) {
        case null:
          return billing.purchase(planId);
        case 'cancel':
          return 'canceled';
        case 'failure':
          throw new Error(
            `FakeBilling failed the purchase of planId ${planId}.`,
          );
        case 'expired':
          await http.put('/dev/plan', { tier: planId, status: 'expired' });
          return 'expired';
        case 'success': {
          const { isTrialAvailable } = await billing.getEntitlement();
          await http.put('/dev/plan', {
            tier: planId,
            status: isTrialAvailable ? 'trial' : 'active',
          });
          return 'success';
        }
      }
    },
  };
}
