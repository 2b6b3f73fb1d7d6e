import { expect, getButton, openTab } from '../support/fixtures';
import { test } from '../support/screenshots';

test('settings', async ({ page, user, openApp, capture }) => {
  await user.setScansUsed(1);
  await user.seedNotes({});
  await openApp();
  await openTab(page, 'Settings');
  await capture('settings', { height: 1000 });

  const subScreens = [
    ['settings-currency', /^Display currency/, 'Back'],
    ['settings-appearance', /^Appearance/, 'Close'],
    ['settings-export', /^Export collection/, 'Back'],
    ['settings-stored-data', /^What Rosette stores/, 'Back'],
    ['settings-licenses', /^Licenses/, 'Back'],
    ['settings-sign-out', /^Sign out/, 'Cancel'],
    ['settings-delete-account', /^Delete account/, 'Cancel'],
  ] as const;
  for (const [name, rowName, closeButtonName] of subScreens) {
    await getButton(page, rowName).click();
    await capture(name);
    await getButton(page, closeButtonName).click();
  }
});

test('recovery email', async ({ page, user, openApp, capture }) => {
  await openApp();
  await getButton(page, 'Restore my album').click();
  await page.getByLabel('Email address').fill('not an address');
  await getButton(page, 'Send code').click();
  await capture('restore-invalid-email');

  await page
    .getByLabel('Email address')
    .fill(`${user.session.account.id}@example.com`);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture('restore-code');

  await page
    .getByLabel('Code', { exact: true })
    .fill(await user.getRecoveryCode());
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'OK')).toBeVisible();
  await capture('restore-not-found');

  await getButton(page, 'OK').click();
  await openTab(page, 'Settings');
  await getButton(page, /^Recovery email/).click();
  await capture('recovery-linked');
});

test('paywall and trial', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'Settings');
  await getButton(page, 'Upgrade').click();
  await expect(getButton(page, 'Start 7-day free trial')).toBeVisible();
  await capture('paywall');

  await getButton(page, 'Start 7-day free trial').click();
  await expect(page.getByText('Keep your plan safe')).toBeVisible();
  await capture('paywall-purchased');

  await getButton(page, 'Not now').click();
  await capture('settings-premium');

  await getButton(page, 'Manage plan').click();
  await capture('plan');

  await getButton(page, 'See plans').click();
  await expect(page.getByText(/can’t be bought yet/)).toBeVisible();
  await capture('paywall-no-checkout');
});

for (const result of ['cancel', 'failure', 'expired']) {
  test(`paywall after ${result}`, async ({ page, user, openApp, capture }) => {
    await user.setScansUsed(3);
    await openApp(`?billing=${result}`);
    await expect(page.getByText('0 of 3')).toBeVisible();
    await getButton(page, 'Scan a note').click();
    await getButton(page, 'Start 7-day free trial').click();
    await capture(`paywall-${result}`);
  });
}
