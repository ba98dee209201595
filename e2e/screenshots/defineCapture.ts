import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../src/i18n/createI18n';
import { type Demo, expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const VARIANTS = [
  {
    name: 'light',
    colorScheme: 'light',
    language: 'en',
    viewport: { width: 390, height: 844 },
    switches: {},
  },
  {
    name: 'dark',
    colorScheme: 'dark',
    language: 'en',
    viewport: { width: 430, height: 932 },
    switches: {},
  },
  {
    name: 'german-large',
    colorScheme: 'light',
    language: 'de',
    viewport: { width: 320, height: 693 },
    switches: { Language: 'German', 'Text size': '310%' },
  },
] as const;

// React Native's autofill names differ from HTML's, and its scroll views take no keyboard focus.
const BROWSER_ONLY_RULES = ['autocomplete-valid', 'scrollable-region-focusable'];

interface CaptureContext {
  phone: Phone;
  demo: Demo;
  /** Translates into the variant's language. */
  t: TFunction;
  /** Writes screenshots/<variant>/<name>.png, and checks the screen with axe-core. */
  captureScreen(name: string): Promise<void>;
}

async function saveScreenshot(page: Page, path: string) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      !document.querySelector('[aria-modal]:not([role])') &&
      [...document.images].every(image => image.complete),
  );
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  await page.screenshot({ path, animations: 'disabled' });
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(seriousViolations, path).toEqual([]);
}

/** Runs `visitScreens` once per variant, starting on Sign-in. */
export function defineCapture(
  title: string,
  visitScreens: (context: CaptureContext) => Promise<void>,
) {
  for (const { name, colorScheme, language, viewport, switches } of VARIANTS) {
    test.describe(name, () => {
      const localStorage = Object.entries(switches).map(([label, value]) => ({
        name: `switch:${label}`,
        value,
      }));
      test.use({
        colorScheme,
        viewport,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
        storageState: ({ baseURL }, provide) =>
          provide({ cookies: [], origins: [{ origin: baseURL, localStorage }] }),
      });

      test(title, ({ phone, demo, page }) =>
        visitScreens({
          phone,
          demo,
          t: createI18n(language).t,
          captureScreen: screenName =>
            saveScreenshot(page, `screenshots/${name}/${screenName}.png`),
        }),
      );
    });
  }
}
