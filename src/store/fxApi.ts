import type { FxRate, Schemas } from '../types';
import { api } from './api';

export const { useGetFxRatesQuery } = api.injectEndpoints({
  endpoints: build => ({
    getFxRates: build.query<FxRate[], void>({
      query: () => ({ url: '/fx' }),
      transformResponse: (response: Schemas['FxRates']) => response.rates,
      extraOptions: { isAvailableOffline: true },
    }),
  }),
});
