import { readFile } from 'node:fs/promises';

import type { Note } from '../src/types';
import { expect, getButton, test as base } from './support/fixtures';
import { swipeHorizontally } from './support/gestures';
import {
  analyzePhotos,
  chooseReportAction,
  downloadShareCard,
  getHeading,
  getSamplePath,
  getShareCard,
  openReport,
} from './support/reports';
import {
  ANALYSIS_TIMEOUT_MS,
  openScanScreen,
  pickFromLibrary,
  waitForReport,
} from './support/scanning';

const STAR_FRONT = getSamplePath('star-dollar-front');
const STAR_SERIAL = '*04172958A';

interface Fixtures {
  /** Analyzes the sample star note and opens its Report. */
  openStarReport: () => Promise<void>;
  /** Seeds a 50 euro note and opens its Report. */
  openEuroReport: () => Promise<void>;
}

const test = base.extend<Fixtures>({
  openStarReport: ({ page, request, user, openApp }, provide) =>
    provide(async () => {
      await analyzePhotos(request, user, STAR_FRONT);
      await openApp();
      await openReport(page, /5 Dollars/);
    }),
  openEuroReport: ({ page, user, openApp }, provide) =>
    provide(async () => {
      await user.seedNotes({ catalogTypeId: 'eu-europa-50' });
      await openApp();
      await openReport(page, /50 Euros/);
    }),
});

test('acceptance check: copying the serial shows a toast and fills the clipboard', async ({
  page,
  openStarReport,
}) => {
  await openStarReport();

  await getButton(page, /^Copy serial number/).click();

  await expect(page.getByText('Serial number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    STAR_SERIAL,
  );
});

test('acceptance check: a star note gets the star chip and is filed in Error & Star Notes', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openScanScreen(page);

  await pickFromLibrary(page, STAR_FRONT);
  await getButton(page, 'Skip').click();
  await waitForReport(page);

  await expect(getButton(page, 'Star note')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Error & Star Notes/).click();
  await expect(getHeading(page, 'Error & Star Notes')).toBeVisible();
  await expect(getButton(page, /5 Dollars/)).toBeVisible();
});

test('acceptance check: a note moved to Commemorative stays there after a new analysis', async ({
  page,
  request,
  user,
  openApp,
}) => {
  const { noteId } = await analyzePhotos(
    request,
    user,
    getSamplePath('euro-front'),
  );
  await openApp();
  await openReport(page, /50 Euros/);
  await getButton(page, /^Category: World Banknotes/).click();
  await page.getByRole('radio', { name: 'Commemorative' }).click();
  await expect(getButton(page, /^Category: Commemorative/)).toBeVisible();
  const reanalyzedNote = page.waitForResponse(
    async response => {
      const isNote = response.url().endsWith(`/notes/${noteId}`);
      const note: Note | null = isNote ? await response.json() : null;
      return note?.scan.status === 'done' && note.scan.isReanalysis;
    },
    { timeout: ANALYSIS_TIMEOUT_MS },
  );

  await chooseReportAction(page, /Analyze again/);

  expect(await (await reanalyzedNote).json()).toMatchObject({
    category: 'commemorative',
  });
  await expect(page.getByText('Analyzing your photos again…')).toBeHidden();
  await expect(getButton(page, /^Category: Commemorative/)).toBeVisible();
});

test('acceptance check: the share card masks the serial until Show serial is on', async ({
  page,
  openStarReport,
}) => {
  await openStarReport();
  await getButton(page, 'Share').click();
  await expect(getShareCard(page)).toHaveAccessibleName(/Serial •{8}8A/);
  const maskedCard = await readFile(
    await (await downloadShareCard(page)).path(),
  );

  await page.getByRole('switch', { name: 'Show serial' }).click();

  await expect(getShareCard(page)).toHaveAccessibleName(/Serial ★04172958A/);
  const revealedCard = await readFile(
    await (await downloadShareCard(page)).path(),
  );
  expect(revealedCard.equals(maskedCard)).toBe(false);
});

test('acceptance check: a free user finds sold listings and the grade locked', async ({
  page,
  openStarReport,
}) => {
  await openStarReport();

  await expect(getButton(page, 'Unlock Recent sold prices')).toBeVisible();
  await expect(page.getByText('UNC', { exact: true })).toBeHidden();
  await getButton(page, 'Unlock Grade and rarity').click();
  await expect(getHeading(page, 'Rosette Premium')).toBeVisible();
});

test('a missing key feature drops the score under 40 and says what to do', async ({
  page,
  user,
  openEuroReport,
}) => {
  await user.setPlan('annual');
  await openEuroReport();

  await getButton(page, 'Not there: Portrait watermark').click();

  await expect(
    page.getByText(/Don’t spend or sell this note/).first(),
  ).toBeVisible();
  const score = await page.getByRole('meter').getAttribute('aria-valuenow');
  expect(Number(score)).toBeLessThan(40);
});

test('swiping the photo shows the back', async ({ page, openEuroReport }) => {
  await openEuroReport();

  // Beyond half a page, the result does not depend on the gesture's speed.
  await swipeHorizontally(getButton(page, 'Enlarge the front'), -300);

  await expect(getButton(page, 'Enlarge the back')).toBeInViewport({
    ratio: 0.9,
  });
});

test('a double tap zooms the enlarged photo', async ({
  page,
  openEuroReport,
}) => {
  await openEuroReport();
  await getButton(page, 'Enlarge the front').click();
  const photo = page.getByLabel('Front of the note');

  // A busy machine may deliver the two taps too far apart.
  await expect(async () => {
    await photo.dblclick();
    await expect
      .poll(async () => (await photo.boundingBox())?.width, { timeout: 5000 })
      .toBeGreaterThan(2 * page.viewportSize()!.width);
  }).toPass();
});

test('choosing another note in the catalog updates the report', async ({
  page,
  openEuroReport,
}) => {
  await openEuroReport();
  await getButton(page, 'Not your note?').click();
  await getButton(page, /^Search the catalog/).click();

  await page.getByRole('searchbox').fill('20 pesos mexico');
  await getButton(page, /^20 Pesos/)
    .first()
    .click();
  await getButton(page, 'Yes, this is it').click();

  await expect(getHeading(page, '20 Pesos')).toBeVisible();
  await expect(page.getByText('Identified by you')).toBeVisible();
});

test('a failed scan can be filed by hand', async ({ page, openApp }) => {
  await openApp();
  await openScanScreen(page);
  await pickFromLibrary(page, getSamplePath('unlit'));
  await getButton(page, 'Skip').click();
  await getButton(page, 'Enter it myself').click({
    timeout: ANALYSIS_TIMEOUT_MS,
  });

  await page.getByLabel('Country', { exact: true }).fill('Mexico');
  await page.getByLabel('Denomination').fill('5 Pesos');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, '5 Pesos')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /5 Pesos/)).toBeVisible();
});
