import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import type { Preview } from '../support/openPreview';
import { waitForStableScreen } from '../support/waitForStableScreen';
import { ARCHIVE_FLOWS } from './archiveFlows';
import { CONFIRM_FLOWS } from './confirmFlows';
import { DETAIL_FLOWS } from './detailFlows';
import { HOME_FLOWS } from './homeFlows';
import { IMAGE_FLOWS } from './imageFlows';
import { LONG_CONTENT_FLOWS } from './longContentFlows';
import { SETTINGS_FLOWS } from './settingsFlows';
import { SIGN_IN_FLOWS } from './signInFlows';

export const APPEARANCES = [
  { language: 'en', colorScheme: 'light' },
  { language: 'ko', colorScheme: 'dark' },
] as const;

const FLOWS = {
  ...SIGN_IN_FLOWS,
  ...HOME_FLOWS,
  ...CONFIRM_FLOWS,
  ...IMAGE_FLOWS,
  ...DETAIL_FLOWS,
  ...ARCHIVE_FLOWS,
  ...SETTINGS_FLOWS,
  ...LONG_CONTENT_FLOWS,
};

async function waitForState(preview: Preview, expectedText: string) {
  const { frame } = preview.phone;
  const element = frame
    .getByText(expectedText)
    .filter({ visible: true })
    .last();
  const earlierSnackbar = frame
    .getByRole('status', { includeHidden: true })
    .filter({ hasText: /./, hasNotText: expectedText, visible: true });

  await expect(element).toBeVisible();
  await expect(earlierSnackbar).toHaveCount(0);
  await element.scrollIntoViewIfNeeded();
  await waitForStableScreen(preview);
}

/** Defines one test per flow. Each calls inspectState in every state of its flow. */
export function defineStateTests(
  inspectState: (preview: Preview, stateName: string) => Promise<void>,
): void {
  test.use({
    allowsFailedApiRequests: true,
    contextOptions: { reducedMotion: 'reduce' },
  });

  for (const [title, runFlow] of Object.entries(FLOWS)) {
    test(title, ({ preview }) =>
      runFlow(preview, (stateName, expectedText) =>
        test.step(stateName, async () => {
          await waitForState(preview, expectedText);
          await inspectState(preview, stateName);
        }),
      ),
    );
  }
}
