import { expect, getButton, openTab, test } from './support/fixtures';

test('acceptance check: a free user at the daily limit gets the Paywall', async ({
  page,
  user,
  openApp,
}) => {
  await user.setScansUsed(3);
  await openApp();
  await expect(page.getByLabel('Scans left: 0 of 3')).toBeVisible();

  await getButton(page, 'Scan a note').click();

  await expect(
    page.getByRole('heading', { name: 'Rosette Premium' }),
  ).toBeVisible();
});

test.describe('in a time zone nine hours ahead of UTC', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('acceptance check: a monthly subscriber at the daily limit sees the reset time', async ({
    page,
    user,
    openApp,
  }) => {
    await user.setPlan('monthly');
    await user.setScansUsed(30);
    await openApp();
    await expect(page.getByLabel('Scans left: 0 of 30')).toBeVisible();

    await getButton(page, 'Scan a note').click();

    await expect(page.getByRole('dialog')).toContainText(
      /Daily limit reached.*9:00\sAM/,
    );
  });
});

test('starting a trial closes the Paywall and raises the daily limit', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Settings');
  await getButton(page, 'Upgrade').click();

  await getButton(page, 'Start 7-day free trial').click();
  await getButton(page, 'Not now').click();

  await expect(page.getByText('0 scans used · 200 left today')).toBeVisible();
});

test('an expired trial is not offered again', async ({
  page,
  user,
  openApp,
}) => {
  await user.setPlan('monthly', 'trial');
  await user.setPlan('monthly', 'expired');
  await openApp();
  await openTab(page, 'Settings');

  await getButton(page, 'Upgrade').click();

  await expect(page.getByRole('radio', { name: /Annual/ })).not.toContainText(
    'free trial',
  );
});
