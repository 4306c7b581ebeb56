import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { tokens } from './index';

const ROOT_DIRECTORY = path.join(__dirname, '..');

const { accent, background } = tokens.colors.dark;
const GLOW_BACKGROUND = `radial-gradient(circle at 50% 42%, ${accent}4D, transparent 68%), ${background}`;

const ICONS = [
  {
    outputPath: 'frontend/assets/icon.png',
    size: 1024,
    logoScale: 0.66,
    backdrop: GLOW_BACKGROUND,
  },
  // Android masks all but the central 66 of 108 dp.
  { outputPath: 'frontend/assets/adaptive-icon.png', size: 1024, logoScale: 0.5 },
  { outputPath: 'frontend/assets/splash-icon.png', size: 1024, logoScale: 0.8 },
  // Android draws a notification icon from its alpha channel alone.
  {
    outputPath: 'frontend/assets/notification-icon.png',
    size: 96,
    logoScale: 1,
    filter: 'brightness(0) invert(1)',
  },
  { outputPath: 'backend/passes/static/passes/logo.png', size: 660, logoScale: 0.7 },
  { outputPath: 'backend/common/static/common/logo.png', size: 96, logoScale: 1 },
];

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(__dirname, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const { outputPath, size, logoScale, backdrop, filter = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backdrop ?? 'none'}">
        <div style="display: grid; width: ${size * logoScale}px; filter: ${filter}">${logoSvg}</div>
      </body>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, outputPath),
      omitBackground: !backdrop,
    });
  }
  await browser.close();
}

void renderIcons();
