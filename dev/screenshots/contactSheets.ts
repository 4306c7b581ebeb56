import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './paths';
import { ALL_SCREENS } from './screens';
import { formatVariant, type Surface, VARIANTS } from './variants';

const SHEET_SIZE = { width: 2400, height: 1600 };
const MAX_TILE_WIDTH = 580;
const GAP = 14;
const STYLE = `<style>
  body { display: flex; flex-wrap: wrap; align-items: start; gap: ${GAP}px; margin: ${GAP}px;
    background: #3a3e48; color: white; font: 600 16px/24px sans-serif }
  figure { margin: 0 } img { display: block; width: 100%; border-radius: 10px }
</style>`;

for (const surface of Object.keys(VARIANTS) as Surface[]) {
  for (const variant of VARIANTS[surface]) {
    const variantName = formatVariant(variant);
    test(`sheets of ${surface}/${variantName}`, async ({ page }) => {
      const tileWidth = Math.min(MAX_TILE_WIDTH, Math.round(variant.width * 0.82));
      const columnCount = Math.floor((SHEET_SIZE.width - GAP) / (tileWidth + GAP));
      const rowCount = Math.floor(
        SHEET_SIZE.height / ((tileWidth * variant.height) / variant.width),
      );
      const tiles = ALL_SCREENS.filter((screen) => screen.surface === surface).flatMap(
        ({ name }) => {
          const imagePath = path.join(OUTPUT_DIRECTORY, surface, variantName, `${name}.png`);
          if (!existsSync(imagePath)) return [];
          const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
          return `<figure style="width: ${tileWidth}px">${name}<img src="${source}"></figure>`;
        },
      );

      await page.setViewportSize({ width: SHEET_SIZE.width, height: 100 });
      for (let sheetNumber = 1; tiles.length > 0; sheetNumber++) {
        await page.setContent(STYLE + tiles.splice(0, columnCount * rowCount).join(''));
        const fileName = `${surface}-${variantName}-${sheetNumber}.jpg`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, 'sheets', fileName),
          fullPage: true,
        });
      }
    });
  }
}
