import type { Entitlement, PlanId, PlanOffer } from '../types';

/** `pending`: the user returned from the checkout, but no payment has been reported yet. */
export type PurchaseOutcome = 'success' | 'canceled' | 'pending' | 'expired';

/** Each method rejects on failure. The server alone decides the entitlement. */
export interface Billing {
  getPlans(): Promise<PlanOffer>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
