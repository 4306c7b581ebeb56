import type { Page } from '@playwright/test';

import { emulateFontScale } from './fontScale';
import type { Surface, Variant } from './variants';

const LOCALES = { en: 'en-US', es: 'es-ES', fr: 'fr-FR' };

async function applyAppVariant(page: Page, variant: Variant): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.safeArea ?? {} });
  const skeleton = page.getByRole('progressbar').first();
  const wasLoading = await skeleton.isVisible();
  await page.evaluate((locale) => {
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
    // The app reads the system's language again whenever it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }, LOCALES[variant.language]);
  await waitForLayout(page);
  // The return to the foreground also repeats a request that had failed.
  if (!wasLoading) await skeleton.waitFor({ state: 'hidden' });
  await page.evaluate(emulateFontScale, variant.fontScale ?? 1);
  if (!variant.isScrolledToEnd) return;
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
  await waitForLayout(page);
  // A list mounts more rows as it scrolls.
  await page.evaluate(emulateFontScale, variant.fontScale ?? 1);
}

async function applyPanelVariant(page: Page, { language }: Variant): Promise<void> {
  // A real click would move the focus and leave a hover state.
  const name = new RegExp(`^${language.toUpperCase()}, `);
  await page.getByRole('button', { name }).dispatchEvent('click');
}

async function applyPageVariant(page: Page, { language, fontScale = 1 }: Variant): Promise<void> {
  const url = new URL(page.url());
  url.searchParams.set('lang', language);
  await page.goto(url.href);
  await page.evaluate(`document.documentElement.style.fontSize = '${fontScale * 100}%'`);
}

async function applyMailVariant(page: Page, { language }: Variant): Promise<void> {
  await page.goto(page.url().replace(/\w+\.html$/, `${language}.html`));
}

// The console reads the system's theme only on load, and a reload would repeat a POST.
async function applyConsoleVariant(page: Page, { colorScheme }: Variant): Promise<void> {
  await page.evaluate(
    `document.documentElement.classList.toggle('dark', ${colorScheme === 'dark'})`,
  );
}

const VARIANT_APPLIERS: Record<Surface, typeof applyAppVariant> = {
  console: applyConsoleVariant,
  app: applyAppVariant,
  panel: applyPanelVariant,
  page: applyPageVariant,
  mail: applyMailVariant,
};

/** Waits for fonts, images and transitions, and then for the layout that they cause. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const transitions = document
      .getAnimations()
      .filter(({ effect }) => Number(effect?.getComputedTiming().endTime) < 1_000);
    await Promise.allSettled([
      document.fonts.ready,
      ...transitions.map(({ finished }) => finished),
      ...[...document.images]
        .filter((image) => image.loading !== 'lazy')
        .map((image) => image.decode()),
    ]);
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Changes the open page in place, so that a screen is prepared once, in English. */
export async function applyVariant(page: Page, surface: Surface, variant: Variant): Promise<void> {
  const { width, height, colorScheme } = variant;
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await VARIANT_APPLIERS[surface](page, variant);
  await waitForLayout(page);
}
