import { createEntitlement } from '../../dev/fixtures/account';
import { createTestServices } from '../../jest/services';
import type { Entitlement } from '../types';

const CHECKOUT_URL = 'https://checkout.example.com/?reference=abc';

function createCheckoutServices(entitlementAfterReturn: Entitlement) {
  const services = createTestServices();
  services.server
    .onPost('/billing/purchase')
    .reply(200, { checkoutUrl: CHECKOUT_URL });
  services.server
    .onGet('/billing/entitlement')
    .reply(200, entitlementAfterReturn);
  return services;
}

test('a trial starts without a checkout', async () => {
  const { billing, server, openBrowser } = createTestServices();
  server.onPost('/billing/purchase').reply(200, { checkoutUrl: null });

  expect(await billing.purchase('annual')).toBe('success');
  expect(openBrowser).not.toHaveBeenCalled();
});

test('a paid checkout succeeds', async () => {
  const { billing, openBrowser } = createCheckoutServices(
    createEntitlement({ tier: 'annual' }),
  );

  expect(await billing.purchase('annual')).toBe('success');
  expect(openBrowser).toHaveBeenCalledWith(CHECKOUT_URL);
});

test('a checkout is pending while the account only has its trial', async () => {
  const { billing } = createCheckoutServices(
    createEntitlement({ tier: 'annual', status: 'trial' }),
  );

  expect(await billing.purchase('annual')).toBe('pending');
});
