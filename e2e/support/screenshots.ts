import type { Page } from '@playwright/test';

import { test as base } from './fixtures';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
/** Lets layout, images and transitions finish after the viewport changes. */
const SETTLE_DELAY_MS = 500;

const VARIANTS = [
  {
    name: 'light',
    width: 390,
    height: 844,
    colorScheme: 'light',
    fontScale: 1,
  },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  {
    name: 'narrow',
    width: 320,
    height: 568,
    colorScheme: 'light',
    fontScale: 1,
  },
  { name: 'wide', width: 430, height: 932, colorScheme: 'dark', fontScale: 1 },
  {
    name: 'large-text',
    width: 320,
    height: 700,
    colorScheme: 'light',
    fontScale: 1.3,
  },
] as const;

type Variant = (typeof VARIANTS)[number];

const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const selectedVariants = VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);

interface CaptureOptions {
  /** Overrides the viewport height, to show all of a long screen. */
  height?: number;
}

async function applyVariant(
  page: Page,
  variant: Variant,
  { height = variant.height }: CaptureOptions = {},
) {
  await page.setViewportSize({ width: variant.width, height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // Font sizes are in rem and spacing is in px, so this scales text as a phone's setting does.
  await page.evaluate(fontScale => {
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
  }, variant.fontScale);
}

interface Fixtures {
  /** Saves the current screen as `<name>.<variant>.png` in every variant. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  capture: ({ page }, provide) =>
    provide(async (name, options) => {
      for (const variant of selectedVariants) {
        await applyVariant(page, variant, options);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png`,
        });
      }
      await applyVariant(page, VARIANTS[0]);
    }),
});
