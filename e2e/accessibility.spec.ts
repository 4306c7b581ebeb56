import AxeBuilder from '@axe-core/playwright';

import { waitForLayout } from '../dev/screenshots/applyVariant';
import { test } from '../dev/screenshots/screen';
import { DISTINCT_SCREENS } from '../dev/screenshots/screens';
import { VARIANTS } from '../dev/screenshots/variants';
import { expect } from './support/fixtures';

for (const screen of DISTINCT_SCREENS) {
  test(`${screen.surface}/${screen.name} has no axe violations`, async ({ openScreen }) => {
    const page = await openScreen(screen);

    for (const colorScheme of new Set(
      VARIANTS[screen.surface].map((variant) => variant.colorScheme),
    )) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      // Legacy mode opens no second page, which only cross-origin frames would need.
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();

      const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
      expect(descriptions, `violations in the ${colorScheme} theme`).toEqual([]);
    }
  });
}
