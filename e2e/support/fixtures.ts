import { test as base, expect, type Page } from '@playwright/test';

import { TestUser } from './TestUser';

export { expect };

export interface Fixtures {
  user: TestUser;
  /** Signs in as `user` and waits for the Album. `query` selects stand-ins, such as "?billing=cancel". */
  openApp: (query?: string) => Promise<void>;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(
  page: Page,
  name: 'Album' | 'Insights' | 'Settings',
) {
  await page.getByRole('tab', { name }).click();
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  user: async ({ request }, provide) => provide(await TestUser.create(request)),

  openApp: ({ page, user }, provide) =>
    provide(async (query = '') => {
      await page.goto(`/${query}`);
      await page.evaluate(
        secret => localStorage.setItem('keychain/deviceSecret', secret),
        user.deviceSecret,
      );
      await getButton(page, 'Sign in').click();
      await expect(page.getByRole('heading', { name: 'Album' })).toBeVisible();
    }),
});
