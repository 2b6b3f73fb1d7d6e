import { screen } from '@testing-library/react-native';

import { createAccount } from '../../../dev/fixtures/account';
import { pressButton, renderElement } from '../../../jest/render';
import { createTestServices } from '../../../jest/services';
import { Button } from '../../components/Button';
import type { Account } from '../../types';
import { formatTime } from '../../utils/dates';
import { countScansLeft, useScansLeft, useStartScan } from './useStartScan';

const RESETS_AT = '2099-01-01T00:00:00Z';
const SPENT_USAGE = {
  scansUsed: 30,
  scansLeft: 0,
  dailyLimit: 30,
  resetsAt: RESETS_AT,
};

function ScanButton() {
  return (
    <Button label={`Scan, ${useScansLeft()} left`} onPress={useStartScan()} />
  );
}

function renderScanButton(account: Account) {
  const services = createTestServices();
  services.server.onGet('/account').reply(200, account);
  return renderElement(<ScanButton />, services);
}

it('opens the Scan screen while scans are left', async () => {
  const { onNavigate } = renderScanButton(
    createAccount({ usage: { ...SPENT_USAGE, scansLeft: 1 } }),
  );

  await pressButton('Scan, 1 left');

  expect(onNavigate).toHaveBeenCalledWith('Scan', undefined);
});

it('opens the Paywall for a free user at the limit', async () => {
  const { onNavigate } = renderScanButton(
    createAccount({ usage: SPENT_USAGE }),
  );

  await pressButton('Scan, 0 left');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

it('shows a subscriber at the limit the local reset time', async () => {
  const account = createAccount({ usage: SPENT_USAGE });
  renderScanButton({
    ...account,
    entitlement: { ...account.entitlement, isPremium: true },
  });

  await pressButton('Scan, 0 left');

  expect(
    screen.getByText(`They reset at ${formatTime(RESETS_AT)}`, {
      exact: false,
    }),
  ).toBeOnTheScreen();
});

it('restores the full allowance when the cached usage predates the reset', () => {
  expect(countScansLeft(SPENT_USAGE, [], Date.parse(RESETS_AT))).toBe(30);
});
