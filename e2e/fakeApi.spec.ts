import { expect, test } from './support/fixtures';
import { scanWithCamera, waitForReport } from './support/scanning';

test('the in-memory server turns a scan into its fixed note', async ({
  page,
  openApp,
}) => {
  await page.route('**/api/**', route => route.abort());
  await openApp('?api=success');

  await scanWithCamera(page);
  await waitForReport(page);

  await expect(page.getByRole('heading', { name: '20 Dollars' })).toBeVisible();
});
