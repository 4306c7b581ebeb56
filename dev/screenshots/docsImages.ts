import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { resolveFromRoot } from '../stack/paths';
import { applyVariant } from './applyVariant';
import { test } from './screen';
import { ALL_SCREENS } from './screens';
import { PHONE, type Surface, type Variant } from './variants';

interface DocsImage {
  fileName: string;
  surface: Surface;
  screenNames: string[];
  variant: Omit<Variant, 'language'>;
}

const DOCS_IMAGES: DocsImage[] = [
  {
    fileName: 'overview.png',
    surface: 'app',
    screenNames: ['home-arrival', 'call-incoming', 'call-active', 'pass-qr'],
    variant: { ...PHONE, colorScheme: 'dark' },
  },
  {
    fileName: 'resident.png',
    surface: 'app',
    screenNames: ['passes', 'pass-form', 'history', 'household'],
    variant: { ...PHONE, colorScheme: 'light' },
  },
  {
    fileName: 'panel.png',
    surface: 'panel',
    screenNames: ['home', 'keypad', 'talking'],
    variant: { width: 660, height: 880, colorScheme: 'dark' },
  },
  {
    fileName: 'console.png',
    surface: 'console',
    screenNames: ['overview'],
    variant: { width: 1440, height: 800, colorScheme: 'dark' },
  },
];

const IMAGE_WIDTH = 1600;
const BACKGROUNDS = {
  dark: 'linear-gradient(135deg, #1b2440, #2a1f55 55%, #46303f)',
  light: 'linear-gradient(135deg, #dcecf7, #e2dbfa 55%, #fbe8d3)',
};
const STYLE = `<style>
  body { margin: 0 }
  main { display: inline-flex; gap: 28px; padding: 44px }
  figure { position: relative; margin: 0; border: 9px solid #07080b; border-radius: 26px;
    outline: 1.5px solid #4a4f5e; background: #07080b; overflow: hidden; box-shadow: 0 16px 32px #0004 }
  figure.app { border-radius: 60px }
  figure.console { border-width: 0; border-radius: 14px }
  img { display: block; zoom: 0.5 } svg { position: absolute; inset: 0 }
</style>`;
const SYSTEM_BARS = `<svg viewBox="0 0 390 844" fill="currentColor">
  <text x="52" y="35" font-family="Inter, sans-serif" font-size="16" font-weight="600">9:41</text>
  <rect x="133" y="11" width="124" height="35" rx="17.5" fill="black"/>
  <path d="M297 31v4m5-7v7m5-9v9m5-12v12" stroke="currentColor" stroke-width="3"/>
  <rect x="324" y="23.5" width="24" height="11" rx="3.5" fill="none" stroke="currentColor" opacity=".5"/>
  <rect x="326" y="25.5" width="18" height="7" rx="2"/>
  <rect x="128" y="831" width="134" height="5" rx="2.5"/>
</svg>`;

test.use({ deviceScaleFactor: 2 });

async function renderFrame(page: Page, { surface, variant }: DocsImage): Promise<string> {
  await applyVariant(page, surface, { ...variant, language: 'en' });
  const source = `data:image/png;base64,${(await page.screenshot()).toString('base64')}`;
  await page.close();
  return `<figure class="${surface}"><img src="${source}">${surface === 'app' ? SYSTEM_BARS : ''}</figure>`;
}

for (const image of DOCS_IMAGES) {
  test(image.fileName, async ({ openScreen, page }) => {
    test.slow();
    const frames: string[] = [];
    for (const name of image.screenNames) {
      const screen = ALL_SCREENS.find(
        (candidate) => candidate.surface === image.surface && candidate.name === name,
      );
      if (!screen) throw new Error(`There is no screen ${image.surface}/${name}.`);
      frames.push(await renderFrame(await openScreen(screen), image));
    }

    const { colorScheme } = image.variant;
    const style = `background: ${BACKGROUNDS[colorScheme]}; color: ${colorScheme === 'dark' ? 'white' : 'black'}`;
    await page.setViewportSize({ width: 2400, height: 1100 });
    await page.setContent(`${STYLE}<main style="${style}">${frames.join('')}</main>`);
    await sharp(await page.locator('main').screenshot())
      .resize({ width: IMAGE_WIDTH })
      .png({ palette: true, effort: 10 })
      .toFile(resolveFromRoot('docs/images', image.fileName));
  });
}
