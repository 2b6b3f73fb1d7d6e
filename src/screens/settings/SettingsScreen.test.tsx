import { screen, userEvent } from '@testing-library/react-native';

import {
  createAccount,
  createEntitlement,
  createUsage,
} from '../../../dev/fixtures/account';
import { createAccountServices } from '../../../jest/accountServices';
import { pressButton, renderElement, renderScreen } from '../../../jest/render';
import type { Account } from '../../types';
import { AccountActions } from './AccountActions';
import { SettingsScreen } from './SettingsScreen';

function renderSettings(account: Partial<Account> = {}) {
  return renderScreen(SettingsScreen, {
    services: createAccountServices({ account: createAccount(account) }),
  });
}

test('shows the scans used and left', async () => {
  renderSettings({ usage: createUsage(1) });

  expect(
    await screen.findByText('1 scan used · 2 left today'),
  ).toBeOnTheScreen();
});

test.each([
  [
    { tier: 'annual', status: 'trial', willRenew: false },
    'Free trial until Mar 15, 2030',
  ],
  [{ tier: 'monthly', willRenew: true }, 'Renews on Mar 15, 2030'],
  [{ tier: 'monthly', willRenew: false }, 'Ends on Mar 15, 2030'],
  [{ tier: 'free', status: 'expired' }, 'Premium ended on Mar 15, 2030'],
] as const)('describes the plan %j', async (fields, expected) => {
  renderSettings({
    entitlement: createEntitlement({
      ...fields,
      expiresAt: '2030-03-15T12:00:00',
    }),
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('changes the appearance', async () => {
  const { store } = renderSettings();

  await pressButton(/Appearance/);
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(store.getState().preferences.appearance).toBe('dark');
});

test('signing out warns of scans that are not uploaded', async () => {
  renderElement(<AccountActions unsentScanCount={2} hasSubscription={false} />);

  await pressButton('Sign out');

  expect(screen.getByText(/2 scans haven’t been uploaded/)).toBeOnTheScreen();
});

test('deleting the account warns that a subscription continues', async () => {
  renderElement(<AccountActions unsentScanCount={0} hasSubscription />);

  await pressButton('Delete account and all data');

  expect(
    screen.getByText(/doesn’t cancel your subscription/),
  ).toBeOnTheScreen();
});
