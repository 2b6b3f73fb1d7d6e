import { expect, getButton, openTab } from '../support/fixtures';
import { swipeHorizontally } from '../support/gestures';
import { test } from '../support/screenshots';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture('sign-in');

  await page.route('**/api/auth/session', route => route.abort());
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('sign-in-error');
});

test('empty album', async ({ page, openApp, capture }) => {
  await openApp();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await capture('album-empty');

  await getButton(page, /^Military/).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await capture('list-empty');

  await getButton(page, 'Back').click();
  await openTab(page, 'Insights');
  await expect(page.getByText('Your collection at a glance')).toBeVisible();
  await capture('insights-empty');
});

test('album while loading and after an error', async ({
  page,
  openApp,
  capture,
}) => {
  await page.route('**/api/album', () => {});
  await openApp();
  await capture('album-loading');

  await page.route('**/api/album', route => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('album-error');
});

test('album and insights', async ({
  page,
  context,
  user,
  openApp,
  capture,
}) => {
  await user.seedNotes(
    { count: 40 },
    { count: 3, pricePaidUsd: 12 },
    { isStar: true },
  );
  await openApp();
  await expect(page.getByText('Recent scans')).toBeVisible();
  await capture('album-recovery-prompt');

  await getButton(page, 'Not now').click();
  await capture('album');

  await openTab(page, 'Insights');
  await expect(page.getByText('Most valuable')).toBeVisible();
  await capture('insights', { height: 1500 });

  await openTab(page, 'Album');
  await context.setOffline(true);
  await expect(page.getByText(/You’re offline/).first()).toBeVisible();
  await capture('album-offline');

  await getButton(page, /^World Banknotes/).click();
  await getButton(page, 'Sort by country').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('list-offline');
});

test('note lists', async ({ page, user, openApp, capture }) => {
  await user.seedNotes({ count: 40 });
  await openApp();
  await getButton(page, /^World Banknotes/).click();
  await getButton(page, /^Sort by value/).click();
  await swipeHorizontally(getButton(page, / · /).nth(2), -120);
  await capture('list-category');

  await getButton(page, 'Delete').click();
  await capture('list-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Search notes').click();
  await capture('list-all');

  await getButton(page, 'All countries').click();
  await capture('list-country-filter');

  await getButton(page, 'Close').click();
  await page.getByRole('searchbox').fill('doubloon');
  await expect(page.getByText('No notes match')).toBeVisible();
  await capture('list-no-match');
});
