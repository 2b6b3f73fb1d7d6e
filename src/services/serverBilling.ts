import type { AxiosInstance } from 'axios';

import type { Entitlement, PlanOffer, Schemas } from '../types';
import type { Billing } from './billing';

/** `openBrowser` must resolve when the user returns to the app. */
export function createServerBilling(
  http: AxiosInstance,
  openBrowser: (url: string) => Promise<void>,
): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    return (await http.get<Entitlement>('/billing/entitlement')).data;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPlans: async () => (await http.get<PlanOffer>('/billing/plans')).data,

    async purchase(planId) {
      const { data } = await http.post<Schemas['Purchase']>(
        '/billing/purchase',
        { planId },
      );
      if (data.checkoutUrl === null) {
        return 'success';
      }
      await openBrowser(data.checkoutUrl);
      const { status, tier } = await getEntitlement();
      return status === 'active' && tier === planId ? 'success' : 'pending';
    },
  };
}
