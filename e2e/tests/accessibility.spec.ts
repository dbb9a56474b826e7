import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { APPEARANCES, defineStateTests } from '../states/defineStateTests';
import { test } from '../support/fixtures';

/** Returns one line for each element of the app that has a serious or critical violation. */
async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens another page per run, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(['iframe', 'html'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node =>
        `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' '),
      ),
    );
}

for (const appearance of APPEARANCES) {
  test.describe(`axe finds no serious violation in the ${appearance.colorScheme} theme`, () => {
    test.use(appearance);

    defineStateTests(async ({ page }, stateName) => {
      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
    });
  });
}
