import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeBilling,
  type FakeBillingResult,
} from '../../../dev/FakeBilling';
import {
  createEntitlement,
  createPlanOffer,
} from '../../../dev/fixtures/account';
import { createAccountServices } from '../../../jest/accountServices';
import { pressButton, renderScreen } from '../../../jest/render';
import type { Entitlement, PlanOffer } from '../../types';
import { PaywallScreen } from './PaywallScreen';

interface Options {
  offer?: Partial<PlanOffer>;
  entitlement?: Entitlement;
  result?: FakeBillingResult;
}

function renderPaywall({
  offer,
  entitlement = createEntitlement(),
  result,
}: Options = {}) {
  const services = createAccountServices();
  services.server.onGet('/billing/plans').reply(200, createPlanOffer(offer));
  services.server.onGet('/billing/entitlement').reply(200, entitlement);
  services.server.onPost('/billing/purchase').reply(200, { checkoutUrl: null });
  services.server.onPut('/dev/plan').reply(200);
  services.billing = createFakeBilling(
    services.billing,
    services.http,
    () => result ?? null,
  );
  return renderScreen(PaywallScreen, { services });
}

test('shows the server’s prices and the annual saving', async () => {
  renderPaywall();

  expect(
    await screen.findByRole('radio', { name: /Annual/ }),
  ).toHaveTextContent(/\$39\.99 \/ yr.*Save 52%/);
});

test('purchases the selected plan', async () => {
  const { services } = renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Start 3-day free trial');

  expect(JSON.parse(services.server.history.post[0].data)).toEqual({
    planId: 'monthly',
  });
});

test('closes after a purchase', async () => {
  const { isClosed } = renderPaywall({ result: 'success' });

  await pressButton('Start 7-day free trial');

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('asks for a recovery email after a purchase', async () => {
  renderPaywall({ result: 'success' });

  await pressButton('Start 7-day free trial');

  expect(
    await screen.findByRole('button', { name: 'Add recovery email' }),
  ).toBeOnTheScreen();
});

test.each([
  ['cancel', /haven’t been charged/],
  ['failure', /Something went wrong/],
  ['expired', /subscription has ended/],
] as const)(
  'stays open and explains the result "%s"',
  async (result, expectedMessage) => {
    const { isClosed } = renderPaywall({ result });

    await pressButton('Start 7-day free trial');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(isClosed()).toBe(false);
  },
);

test('does not promise sold prices when the server has none', async () => {
  renderPaywall({ offer: { hasSaleRecords: false } });

  await screen.findByText('Detailed security checks');

  expect(screen.queryByText('Recent sold prices')).toBeNull();
});

test('offers the price instead of a second trial', async () => {
  renderPaywall({ offer: { isTrialAvailable: false } });

  expect(
    await screen.findByRole('button', { name: 'Subscribe for $39.99 / yr' }),
  ).toBeOnTheScreen();
});

test('says when no checkout is configured', async () => {
  renderPaywall({
    offer: { isTrialAvailable: false, isCheckoutAvailable: false },
  });

  expect(await screen.findByText(/can’t be bought yet/)).toBeOnTheScreen();
});

test('Restore closes the Paywall when a plan is active', async () => {
  const { isClosed } = renderPaywall({
    entitlement: createEntitlement({ tier: 'annual' }),
  });

  await pressButton('Restore');

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('Restore offers email recovery when there is no plan', async () => {
  const { onNavigate } = renderPaywall();

  await pressButton('Restore');
  await pressButton('Use recovery email');

  expect(onNavigate).toHaveBeenCalledWith('RestoreAlbum', undefined);
});
