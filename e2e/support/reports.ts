import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { APIRequestContext, Page } from '@playwright/test';

import type { Scan } from '../../src/types';
import { expect, getButton } from './fixtures';
import { ANALYSIS_TIMEOUT_MS } from './scanning';
import type { TestUser } from './TestUser';

export function getSamplePath(name: string): string {
  return `dev/sampleNotes/${name}.jpg`;
}

async function createPhotoPart(path: string) {
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await readFile(path),
  };
}

/** Uploads photos through the API and resolves to the finished or failed scan. */
export async function analyzePhotos(
  request: APIRequestContext,
  user: TestUser,
  frontPath: string,
  backPath?: string,
): Promise<Scan> {
  const id = randomBytes(12).toString('hex');
  const response = await request.post('/api/scans', {
    headers: { Authorization: `Bearer ${user.session.token}` },
    multipart: {
      id,
      front: await createPhotoPart(frontPath),
      ...(backPath && { back: await createPhotoPart(backPath) }),
    },
  });
  await expect(response).toBeOK();
  const getScan = () => user.callApi<Scan>('GET', `/scans/${id}`);
  await expect
    .poll(async () => (await getScan()).status, {
      timeout: ANALYSIS_TIMEOUT_MS,
    })
    .toMatch(/done|failed/);
  return getScan();
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Opens the first listed note whose row matches `name`. */
export async function openReport(page: Page, name: RegExp) {
  await getButton(page, name).first().click();
  await expect(getButton(page, 'More actions')).toBeVisible();
}

export async function chooseReportAction(page: Page, name: RegExp) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function getShareCard(page: Page) {
  return page.getByRole('img', { name: /for reference only/ });
}

/** Presses Share on the share card screen. The preview's share sheet downloads the file. */
export async function downloadShareCard(page: Page) {
  await expect(getShareCard(page)).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  return download;
}
