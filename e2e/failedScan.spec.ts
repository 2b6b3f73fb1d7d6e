import type { Account, Schemas } from '../src/types';
import { expect, getButton, test } from './support/fixtures';
import {
  ANALYSIS_TIMEOUT_MS,
  openScanScreen,
  scanWithCamera,
  setDevice,
  waitForReport,
} from './support/scanning';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await setDevice(page, { subject: 'desk' });
  await scanWithCamera(page);
  await expect(page.getByText('No banknote found')).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
});

test('acceptance check: a photo without a banknote uses no scan and creates no note', async ({
  page,
  user,
}) => {
  await openScanScreen(page);

  await expect(page.getByText('3 scans left today')).toBeVisible();
  expect(await user.callApi<Account>('GET', '/account')).toMatchObject({
    usage: { scansUsed: 0 },
  });
  expect(await user.callApi<Schemas['Album']>('GET', '/album')).toMatchObject({
    noteCount: 0,
  });
});

test('a retake replaces the failed scan', async ({ page, user }) => {
  await setDevice(page, { subject: 'euro' });

  await getButton(page, 'Retake photo').click();
  await getButton(page, 'Capture front').click();
  await getButton(page, 'Skip').click();
  await waitForReport(page);

  await expect.poll(() => user.callApi('GET', '/scans')).toEqual([]);
});
