import path from 'node:path';

import { applyVariant } from './applyVariant';
import { OUTPUT_DIRECTORY } from './paths';
import { test } from './screen';
import { ALL_SCREENS } from './screens';
import { formatVariant, VARIANTS } from './variants';

for (const screen of ALL_SCREENS) {
  const { surface, name } = screen;
  test(`${surface}/${name}`, async ({ openScreen }) => {
    const page = await openScreen(screen);
    for (const variant of VARIANTS[surface]) {
      await applyVariant(page, surface, variant);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, surface, formatVariant(variant), `${name}.png`),
        fullPage: surface === 'page' || surface === 'mail',
      });
    }
  });
}
