import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/types';
import { expect, getButton, openTab } from '../support/fixtures';
import {
  holdUploads,
  openScanScreen,
  pickFromLibrary,
  scanWithCamera,
  setDevice,
  waitForReport,
} from '../support/scanning';
import { test } from '../support/screenshots';

const HOUR_MS = 3_600_000;

/** Answers scan requests in the server's place, so that the scan stays in one state. */
async function stubScans(page: Page, result: Partial<Schemas['Scan']>) {
  await page.route(/\/api\/scans/, async route => {
    // The body of a file upload is not exposed to a route, so the id is read from the stored queue.
    const storedQueue = await page.evaluate(() =>
      localStorage.getItem('storage/user/pendingScans'),
    );
    const { id } = JSON.parse(storedQueue!).value.at(-1);
    await route.fulfill({
      json: {
        id,
        status: 'analyzing',
        errorCode: null,
        noteId: null,
        ...result,
      },
    });
  });
}

test.beforeEach(({ openApp }) => openApp());

test('camera', async ({ page, capture }) => {
  await openScanScreen(page);
  await expect(getButton(page, 'Capture front')).toBeEnabled();
  await capture('scan-upright');

  await setDevice(page, { rotation: 90 });
  await expect(page.getByText('Lay it flat and avoid glare')).toBeVisible();
  await capture('scan-sideways');

  await getButton(page, 'Capture front').click();
  await expect(getButton(page, 'Skip')).toBeVisible();
  await capture('scan-review-front');

  await setDevice(page, { rotation: -90 });
  await getButton(page, 'Add back (optional)').click();
  await getButton(page, 'Turn the light on').click();
  await capture('scan-back-torch');

  await getButton(page, 'Capture back').click();
  await expect(getButton(page, 'Identify note')).toBeVisible();
  await capture('scan-review-both');

  await getButton(page, 'Close').click();
  await capture('scan-discard');
});

for (const cameraAccess of ['undetermined', 'denied', 'unavailable'] as const) {
  test(`camera ${cameraAccess}`, async ({ page, capture }) => {
    await setDevice(page, { cameraAccess });
    await openScanScreen(page);
    await capture(`scan-camera-${cameraAccess}`);
  });
}

test('library', async ({ page, capture }) => {
  await openScanScreen(page);
  await pickFromLibrary(page, [
    'dev/sampleNotes/vertical-franc-front.jpg',
    'dev/sampleNotes/vertical-franc-back.jpg',
  ]);
  await expect(getButton(page, 'Swap sides')).toBeVisible();
  await capture('scan-review-library');
});

test('add back', async ({ page, capture }) => {
  await scanWithCamera(page);
  await waitForReport(page);
  await setDevice(page, { side: 'back' });
  await getButton(page, 'Add back').first().click();
  await capture('scan-add-back');

  await getButton(page, 'Capture back').click();
  await expect(getButton(page, 'Add to report')).toBeVisible();
  await capture('scan-add-back-review');
});

test('problems', async ({ page, capture }) => {
  await openScanScreen(page);

  await pickFromLibrary(page, {
    name: 'damaged.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await capture('scan-unreadable-image');
  await getButton(page, 'OK').click();

  await setDevice(page, { isLibraryDenied: true });
  await getButton(page, 'Library').click();
  await capture('scan-library-denied');
  await getButton(page, 'Not now').click();

  await setDevice(page, { cameraFault: 'capture' });
  await getButton(page, 'Capture front').click();
  await capture('scan-capture-failed');
  await getButton(page, 'OK').click();

  await setDevice(page, { cameraFault: 'none', isStorageFull: true });
  await getButton(page, 'Capture front').click();
  await capture('scan-storage-full');
  await getButton(page, 'OK').click();

  await setDevice(page, { cameraFault: 'session' });
  await capture('scan-camera-failed');
});

test('uploading and analyzing', async ({ page, capture }) => {
  await stubScans(page, {});
  const releaseUploads = await holdUploads(page);
  await scanWithCamera(page);
  await expect(page.getByText('Sending your photos')).toBeVisible();
  await capture('pending-uploading');

  releaseUploads();
  await expect(page.getByText('Identifying your note')).toBeVisible();
  await capture('pending-analyzing');
});

test('offline', async ({ page, context, capture }) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Pending uploads/ }).click();
  await capture('pending-uploads-empty');

  await getButton(page, 'Back').click();
  await openTab(page, 'Album');
  await context.setOffline(true);
  await scanWithCamera(page);
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await capture('pending-offline');

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Pending uploads/ }).click();
  await capture('pending-uploads');
});

test('awaiting the daily reset', async ({ page, capture }) => {
  const retryAt = new Date(
    Math.ceil(Date.now() / HOUR_MS + 1) * HOUR_MS,
  ).toISOString();
  await page.route('**/api/scans', route =>
    route.fulfill({ status: 429, json: { code: 'quota_exceeded', retryAt } }),
  );
  await scanWithCamera(page);
  await getButton(page, 'Close').click();
  await expect(page.getByText(/Uploads at/)).toBeVisible();
  await capture('pending-quota');
});

for (const errorCode of [
  'not_banknote',
  'unreadable_photo',
  'unidentified',
  'analysis_error',
] as const) {
  test(`failed with ${errorCode}`, async ({ page, capture }) => {
    await stubScans(page, { status: 'failed', errorCode });
    if (errorCode === 'not_banknote') {
      await setDevice(page, { subject: 'desk' });
    }
    await scanWithCamera(page);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(`pending-${errorCode}`);
  });
}

test('failed upload', async ({ page, capture }) => {
  await page.route('**/api/scans', route => route.abort());
  await scanWithCamera(page);
  await expect(page.getByText('Trying again soon')).toBeVisible();
  await capture('pending-retrying');

  await expect(page.getByText('Upload failed')).toBeVisible();
  await capture('pending-upload_failed');
});

test('report ready', async ({ page, user, capture }) => {
  const [noteId] = await user.seedNotes({ count: 1 });
  await stubScans(page, { status: 'done', noteId });
  const releaseUploads = await holdUploads(page);
  await scanWithCamera(page);
  await openTab(page, 'Settings');

  releaseUploads();
  await expect(
    getButton(page, 'Notification: Your report is ready'),
  ).toBeVisible();
  await openTab(page, 'Album');
  await expect(getButton(page, /^Notification/)).toBeHidden();
  await capture('pending-ready');
});
