import { readFile } from 'node:fs/promises';

import { expect, getButton, openTab, test } from './support/fixtures';
import { swipeHorizontally } from './support/gestures';

test('acceptance check: a new account has an empty album with totals of 0', async ({
  page,
}) => {
  await page.goto('/');

  await getButton(page, 'Sign in').click();

  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(page.getByLabel('Estimated value: $0')).toBeVisible();
  await expect(page.getByLabel('Notes: 0')).toBeVisible();
  await expect(page.getByLabel('Countries: 0')).toBeVisible();
});

test('acceptance check: deleting a note lowers the total and the count', async ({
  page,
  user,
  openApp,
}) => {
  await user.seedNotes(
    { category: 'us', valueLowUsd: 100, valueHighUsd: 200 },
    { category: 'world', valueLowUsd: 250, valueHighUsd: 350 },
  );
  await openApp();
  await expect(page.getByLabel('Estimated value: $450')).toBeVisible();
  await expect(page.getByLabel('Notes: 2')).toBeVisible();

  await getButton(page, /^US Currency/).click();
  await expect(
    page.getByRole('heading', { name: 'US Currency' }),
  ).toBeVisible();
  await swipeHorizontally(getButton(page, /\$100–200/), -120);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete note').click();
  await getButton(page, 'Back').click();

  await expect(page.getByLabel('Estimated value: $300')).toBeVisible();
  await expect(page.getByLabel('Note: 1')).toBeVisible();
});

test('a list sorts by value', async ({ page, user, openApp }) => {
  await user.seedNotes(
    ...[20, 90, 50].map(value => ({ valueLowUsd: value, valueHighUsd: value })),
  );
  await openApp();
  await getButton(page, 'All notes').click();

  await getButton(page, 'Sort by value, highest first').click();

  await expect(getButton(page, /\$\d+/)).toHaveText([/\$90/, /\$50/, /\$20/]);
});

test('search finds a note by its serial', async ({ page, user, openApp }) => {
  await user.seedNotes({ count: 3 }, { serial: 'QZ77001234' });
  await openApp();
  await getButton(page, 'Search notes').click();

  await page.getByRole('searchbox').fill('qz77001234');

  await expect(page.getByText(/^1 note · /)).toBeVisible();
});

test('a 50 euro note at face value shows as €50 in euros', async ({
  page,
  user,
  openApp,
}) => {
  await user.seedNotes({ catalogTypeId: 'eu-europa-50', grade: 'F' });
  await openApp();
  await openTab(page, 'Settings');

  await getButton(page, /^Display currency/).click();
  await page.getByRole('radio', { name: 'Euro EUR' }).click();
  await openTab(page, 'Album');

  await expect(
    page.getByLabel('Estimated value: €50', { exact: true }),
  ).toBeVisible();
});

test('the album and its thumbnails load without the server after a restart', async ({
  page,
  user,
  openApp,
}) => {
  await user.seedNotes({ valueLowUsd: 100, valueHighUsd: 200 });
  await openApp();
  const thumbnail = getButton(page, /\$100–200/).locator('img');
  await expect(thumbnail).toBeAttached();

  await page.route('**/api/**', route => route.abort());
  await page.reload();

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByLabel('Estimated value: $150')).toBeVisible();
  await expect(thumbnail).toBeAttached();
});

test('the exported spreadsheet lists the notes', async ({
  page,
  user,
  openApp,
}) => {
  await user.seedNotes({ serial: 'QZ77001234' });
  await openApp();
  await openTab(page, 'Settings');
  await getButton(page, 'Export collection').click();
  const download = page.waitForEvent('download');

  await getButton(page, 'Export spreadsheet').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'QZ77001234',
  );
});
