import { expect, test } from './support/fixtures';
import { scanWithCamera, waitForReport } from './support/scanning';

test('acceptance check: an offline scan waits for a connection and then proceeds', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await context.setOffline(true);

  await scanWithCamera(page);
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await context.setOffline(false);
  await waitForReport(page);

  await expect(page.getByRole('heading', { name: '50 Euros' })).toBeVisible();
});

test('a scan survives a restart of the app during its upload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.route('**/api/scans', () => {}, { times: 1 });
  const upload = page.waitForRequest('**/api/scans');
  await scanWithCamera(page);
  await upload;

  await page.reload();
  await waitForReport(page);

  await expect(page.getByRole('heading', { name: '50 Euros' })).toBeVisible();
});
