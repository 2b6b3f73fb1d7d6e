import type { Page } from '@playwright/test';

import { expect, getButton } from '../support/fixtures';
import {
  analyzePhotos,
  chooseReportAction,
  getHeading,
  getSamplePath,
  getShareCard,
  openReport,
} from '../support/reports';
import { test } from '../support/screenshots';

const WHOLE_REPORT = { height: 5600 };
const STAR_NOTE = [
  getSamplePath('star-dollar-front'),
  getSamplePath('star-dollar-back'),
] as const;

async function goBack(page: Page) {
  await getButton(page, 'Back').click();
}

test('report on Premium', async ({ page, request, user, openApp, capture }) => {
  await user.setPlan('annual');
  await analyzePhotos(request, user, ...STAR_NOTE);
  await user.callApi('POST', '/dev/sales', {
    catalogTypeId: 'us-legal-tender-1963-5',
    priceUsd: 60,
    trend: 'up',
  });
  await openApp();
  await openReport(page, /5 Dollars/);
  await capture('report');
  await getButton(page, /^I see it/)
    .first()
    .click();
  await expect(page.getByText(/^Score now/)).toBeVisible();
  await capture('report-premium', WHOLE_REPORT);

  await getButton(page, 'Raised print').click();
  await capture('report-feature');
  await getButton(page, 'Close').click();
  await getButton(page, /^Category/).click();
  await capture('report-category');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await capture('report-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Enlarge the front').click();
  await capture('photo-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'Share').click();
  await expect(getShareCard(page)).toBeVisible();
  await capture('share-card');
});

test('free report of a vertical note', async ({
  page,
  request,
  user,
  openApp,
  capture,
}) => {
  await analyzePhotos(request, user, getSamplePath('vertical-franc-back'));
  await openApp();
  await openReport(page, /20 Francs/);
  await capture('report-free-vertical', { height: 3600 });
  await getButton(page, 'Share').click();
  await expect(getShareCard(page)).toBeVisible();
  await capture('share-card-vertical');
});

test('doubtful reports', async ({ page, user, openApp, capture }) => {
  await user.setPlan('annual');
  await user.seedNotes(
    { catalogTypeId: 'eu-europa-50', matchLevel: 'likely' },
    { catalogTypeId: 'de-imperial-1000', matchLevel: 'partial' },
  );
  await openApp();
  await openReport(page, /1,000 Mark/);
  await capture('report-partial', { height: 2400 });
  await goBack(page);
  await openReport(page, /50 Euros/);
  await getButton(page, 'Not there: Portrait watermark').click();
  await expect(page.getByText('Warning signs').first()).toBeVisible();
  await capture('report-likely-suspicious', WHOLE_REPORT);
  await getButton(page, 'Not your note?').click();
  await capture('not-your-note');
});

test('replica, also offline', async ({ page, user, openApp, capture }) => {
  await user.setPlan('annual');
  await user.seedNotes({ category: 'replica' });
  await openApp();
  await openReport(page, /No estimate|\$/);
  await capture('report-replica', { height: 2800 });

  await page.context().setOffline(true);
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await capture('report-offline');
});

test('note filed by hand', async ({
  page,
  request,
  user,
  openApp,
  capture,
}) => {
  const scan = await analyzePhotos(request, user, getSamplePath('unlit'));
  await user.callApi('POST', `/scans/${scan.id}/note`, {
    catalogTypeId: 'eu-europa-50',
  });
  await openApp();
  await openReport(page, /50 Euros/);
  await capture('report-filed', { height: 3000 });
  await getButton(page, 'More actions').click();
  await capture('report-filed-menu');
});

test('editing a note', async ({ page, user, openApp, capture }) => {
  await user.seedNotes({ catalogTypeId: 'eu-europa-50' });
  await openApp();
  await openReport(page, /50 Euros/);
  for (const [action, name] of [
    [/Edit notes/, 'edit-notes'],
    [/Correct details/, 'correct-details'],
    [/Your value/, 'own-value'],
  ] as const) {
    await chooseReportAction(page, action);
    await capture(name);
    await goBack(page);
  }

  await chooseReportAction(page, /Edit notes/);
  await getButton(page, /^Date acquired/).click();
  await page.getByLabel('Calendar').fill('2024-03-09');
  await capture('date-picker');
  await getButton(page, 'Done').click();
  await capture('edit-notes-dated');
  await getButton(page, 'Clear the date').click();
  await goBack(page);

  await getButton(page, 'Record a sale').click();
  await getButton(page, 'Save').click();
  await capture('record-sale-errors');
  await getButton(page, /^Currency/).click();
  await capture('currency-picker');
  await getButton(page, 'Close').click();
  await goBack(page);

  await getButton(page, 'Not your note?').click();
  await getButton(page, /^Search the catalog/).click();
  await page.getByRole('searchbox').fill('');
  await capture('catalog-search-start');
  await getButton(page, '20 pesos mexico').click();
  await expect(getButton(page, /^20 Pesos/).first()).toBeVisible();
  await capture('catalog-search');
  await getButton(page, /^20 Pesos/)
    .first()
    .click();
  await capture('catalog-confirm');
  await getButton(page, 'Close').click();
  await page.getByRole('searchbox').fill('qqqq');
  await expect(getHeading(page, 'No note matches')).toBeVisible();
  await capture('catalog-search-empty');
  await getButton(page, 'Enter it myself').click();
  await page.getByLabel('Country', { exact: true }).fill('uni');
  await capture('manual-entry');
});

test('report while loading and after an error', async ({
  page,
  user,
  openApp,
  capture,
}) => {
  await user.seedNotes(
    { catalogTypeId: 'eu-europa-50' },
    { catalogTypeId: 'us-legal-tender-1963-5' },
  );
  await openApp();
  await page.route('**/api/notes/*', route => route.fulfill({ status: 500 }));
  await getButton(page, /50 Euros/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('report-error');

  await page.route('**/api/notes/*', route => route.fulfill({ status: 404 }));
  await getButton(page, 'Retry').click();
  await expect(getHeading(page, 'This note is gone')).toBeVisible();
  await capture('report-deleted');

  await goBack(page);
  await page.route('**/api/notes/*', () => {});
  await getButton(page, /5 Dollars/).click();
  await capture('report-loading');
});
