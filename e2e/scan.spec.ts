import { expect, getButton, openTab, test } from './support/fixtures';
import {
  ANALYSIS_TIMEOUT_MS,
  captureFrontAndBack,
  holdUploads,
  openScanScreen,
  pickFromLibrary,
  scanWithCamera,
  setDevice,
  waitForReport,
} from './support/scanning';

test('acceptance check: a scan of front and back becomes a filed report', async ({
  page,
  openApp,
}) => {
  await openApp();
  await setDevice(page, { subject: 'euro' });
  const releaseUploads = await holdUploads(page);

  await openScanScreen(page);
  await captureFrontAndBack(page);
  await getButton(page, 'Identify note').click();
  await expect(page.getByText('Sending your photos')).toBeVisible();
  releaseUploads();
  await waitForReport(page);

  await expect(page.getByRole('heading', { name: '50 Euros' })).toBeVisible();
  await expect(
    page
      .getByText(/European Union/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await getButton(page, 'Back').first().click();
  await expect(getButton(page, /^World Banknotes, 1 note/)).toBeVisible();
});

for (const rotation of [90, -90] as const) {
  test(`a note photographed with the phone at ${rotation} degrees is identified`, async ({
    page,
    openApp,
  }) => {
    await openApp();
    await setDevice(page, { subject: 'euro', rotation });

    await openScanScreen(page);
    await expect(page.getByText('Lay it flat and avoid glare')).toBeVisible();
    await getButton(page, 'Capture front').click();
    await getButton(page, 'Skip').click();
    await waitForReport(page);

    await expect(page.getByRole('heading', { name: '50 Euros' })).toBeVisible();
  });
}

test('a library photo is identified while the camera is denied', async ({
  page,
  openApp,
}) => {
  await openApp();
  await setDevice(page, { cameraAccess: 'denied' });

  await openScanScreen(page);
  await pickFromLibrary(page, 'dev/sampleNotes/star-dollar-front.jpg');
  await getButton(page, 'Skip').click();
  await waitForReport(page);

  await expect(page.getByRole('heading', { name: '5 Dollars' })).toBeVisible();
});

test('a notification opens the report of a scan that finished on another screen', async ({
  page,
  openApp,
}) => {
  await openApp();
  const releaseUploads = await holdUploads(page);
  await scanWithCamera(page);
  await openTab(page, 'Settings');

  releaseUploads();
  await getButton(page, 'Notification: Your report is ready').click({
    timeout: ANALYSIS_TIMEOUT_MS,
  });

  await expect(page.getByRole('heading', { name: '50 Euros' })).toBeVisible();
});

test('a back added from the report supplies the serial and uses no scan', async ({
  page,
  user,
  openApp,
}) => {
  await openApp();
  await scanWithCamera(page);
  await waitForReport(page);

  await setDevice(page, { side: 'back' });
  await getButton(page, 'Add back').first().click();
  await getButton(page, 'Capture back').click();
  await getButton(page, 'Add to report').click();

  await expect(getButton(page, /Copy serial number UB2718281837/)).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  expect(await user.callApi('GET', '/account')).toMatchObject({
    usage: { scansUsed: 1 },
  });
});
