import { expect, getButton, openTab, test } from './support/fixtures';
import { TestUser } from './support/TestUser';

test('the album returns after signing out and in', async ({
  page,
  user,
  openApp,
}) => {
  await user.seedNotes({ count: 2 });
  await openApp();
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await getButton(page, 'Sign in').click();

  await expect(page.getByLabel('Notes: 2')).toBeVisible();
});

test('a recovery email restores the album on another phone', async ({
  page,
  request,
  user,
  openApp,
}) => {
  const previousUser = await TestUser.create(request);
  await previousUser.seedNotes({ count: 2 });
  const email = await previousUser.linkRecoveryEmail();
  await openApp();

  await getButton(page, 'Restore my album').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page
    .getByLabel('Code', { exact: true })
    .fill(await user.getRecoveryCode());
  await getButton(page, 'Confirm').click();

  await expect(page.getByLabel('Notes: 2')).toBeVisible();
});

test('signing in after deleting the account starts an empty album', async ({
  page,
  user,
  openApp,
}) => {
  await user.seedNotes({});
  await openApp();
  await openTab(page, 'Settings');

  await getButton(page, 'Delete account and all data').click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({
  page,
  user,
  openApp,
}) => {
  await openApp();
  await page.goto('about:blank');
  await user.callApi('DELETE', '/account');

  await page.goto('/');

  await expect(page.getByText(/You were signed out/)).toBeVisible();
});
