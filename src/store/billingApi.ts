import { toApiError } from '../services/apiError';
import type { Billing, PurchaseOutcome } from '../services/billing';
import type { Entitlement, PlanId, PlanOffer } from '../types';
import { api } from './api';
import type { ThunkExtra } from './thunk';

async function callBilling<Result>(
  extra: unknown,
  call: (billing: Billing) => Promise<Result>,
) {
  try {
    return { data: await call((extra as ThunkExtra).billing) };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

export const {
  useGetPlansQuery,
  usePurchasePlanMutation,
  useRestorePurchaseMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getPlans: build.query<PlanOffer, void>({
      queryFn: (_, { extra }) =>
        callBilling(extra, billing => billing.getPlans()),
      keepUnusedDataFor: 0,
    }),
    purchasePlan: build.mutation<PurchaseOutcome, PlanId>({
      queryFn: (planId, { extra }) =>
        callBilling(extra, billing => billing.purchase(planId)),
      invalidatesTags: ['Account'],
    }),
    restorePurchase: build.mutation<Entitlement, void>({
      queryFn: (_, { extra }) =>
        callBilling(extra, billing => billing.restore()),
      invalidatesTags: ['Account'],
    }),
  }),
});
