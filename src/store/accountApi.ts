import type { Account, Schemas } from '../types';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/account' }),
      extraOptions: { isAvailableOffline: true },
      providesTags: ['Account'],
    }),
    saveDisplayCurrency: build.mutation<Account, string>({
      query: displayCurrency => ({
        method: 'PATCH',
        url: '/account',
        data: { displayCurrency },
      }),
    }),
    requestRecoveryCode: build.mutation<void, Schemas['RecoveryCodeRequest']>({
      query: data => ({ method: 'POST', url: '/account/recovery-code', data }),
    }),
    verifyRecoveryCode: build.mutation<
      Schemas['RecoveryResult'],
      Schemas['RecoveryVerification']
    >({
      query: data => ({ method: 'PUT', url: '/account/recovery-email', data }),
      invalidatesTags: result => (result ? ['Account', 'Collection'] : []),
    }),
    removeRecoveryEmail: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/account/recovery-email' }),
      invalidatesTags: ['Account'],
    }),
    revokeOtherDevices: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/account/other-devices' }),
      invalidatesTags: ['Account'],
    }),
  }),
});

export const {
  useGetAccountQuery,
  useSaveDisplayCurrencyMutation,
  useRequestRecoveryCodeMutation,
  useVerifyRecoveryCodeMutation,
  useRemoveRecoveryEmailMutation,
  useRevokeOtherDevicesMutation,
} = accountApi;
