import type { Page } from '@playwright/test';

import type { CaptureSettings } from '../../dev/capture/settings';
import { expect, getButton } from './fixtures';

/** Covers the worker's first start, when it loads its models. */
export const ANALYSIS_TIMEOUT_MS = 120_000;

/** Changes the simulated device: what the camera sees, its rotation, permissions and faults. */
export async function setDevice(
  page: Page,
  settings: Partial<CaptureSettings>,
) {
  await page.evaluate(
    changes => window.updateCaptureSettings(changes),
    settings,
  );
}

export async function openScanScreen(page: Page) {
  await getButton(page, 'Scan a note').click();
}

export async function captureFrontAndBack(page: Page) {
  await getButton(page, 'Capture front').click();
  await getButton(page, 'Add back (optional)').click();
  await getButton(page, 'Capture back').click();
}

export async function pickFromLibrary(
  page: Page,
  files: Parameters<Page['setInputFiles']>[1],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles(files);
}

/** Goes from the Album through the camera and submits the front alone. */
export async function scanWithCamera(page: Page) {
  await openScanScreen(page);
  await getButton(page, 'Capture front').click();
  await getButton(page, 'Skip').click();
}

/** Holds scan uploads until the returned function is called, so that the pending card stays on screen. */
export async function holdUploads(page: Page): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  await page.route('**/api/scans', route =>
    released.then(() => route.fallback()),
  );
  return release;
}

/** A report opens by itself unless the analysis was slow, in which case the Album offers it. */
export async function waitForReport(page: Page) {
  const report = page.getByRole('heading', { name: 'Report', exact: true });
  const viewButton = getButton(page, 'View report');
  await expect(async () => {
    if (await viewButton.isVisible()) {
      await viewButton.click({ timeout: 2000 });
    }
    await expect(report).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: ANALYSIS_TIMEOUT_MS });
}
