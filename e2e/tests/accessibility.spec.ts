import { expect } from '@playwright/test';
import axe from 'axe-core';

import { APPEARANCES, defineStateTests } from '../states/defineStateTests';
import { test } from '../support/fixtures';
import type { Preview } from '../support/openPreview';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Returns one line for each element of the app that has a serious or critical violation. */
async function findSeriousViolations({ phone }: Preview): Promise<string[]> {
  const violations = await phone.frame.locator('html').evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node =>
        `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' '),
      ),
    );
}

test.beforeEach(async ({ context }) => {
  await context.addInitScript(`if (window !== top) { ${axe.source} }`);
});

for (const appearance of APPEARANCES) {
  test.describe(`axe finds no serious violation in the ${appearance.colorScheme} theme`, () => {
    test.use(appearance);

    defineStateTests(async (preview, stateName) => {
      expect.soft(await findSeriousViolations(preview), stateName).toEqual([]);
    });
  });
}
