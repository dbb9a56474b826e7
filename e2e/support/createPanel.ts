import { expect, type Page } from '@playwright/test';

import type { Fault } from '../../dev/phone/deviceStore';
import type { TestFile } from './files';

/** Locators and actions for the panel that simulates the OS. */
export function createPanel(page: Page) {
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const getNotifications = (name: string) =>
    page.getByRole('list', { name }).getByRole('button');

  return {
    brightness: page.getByLabel('Brightness'),
    keepAwake: page.getByLabel('Keep awake'),
    storedImageCount: page.getByLabel('Stored images'),
    deliveredNotifications: getNotifications('Delivered notifications'),
    scheduledNotifications: getNotifications('Scheduled notifications'),
    async advanceClock(stepCount: number, unit: 'day' | 'week') {
      await getButton(`+1 ${unit}`).click({ clickCount: stepCount });
    },
    async loadSampleData() {
      await getButton('Load sample data').click();
      await expect(getNotifications('Scheduled notifications')).not.toHaveCount(
        0,
      );
    },
    async restartApp() {
      await Promise.all([
        page.waitForEvent('framenavigated'),
        getButton('Restart the app').click(),
      ]);
    },
    async setFault(fault: Fault) {
      await page.getByLabel('Simulated fault').selectOption(fault);
    },
    async setPermission(
      name: 'Notification' | 'Photo',
      status: 'granted' | 'denied',
    ) {
      await page.getByLabel(`${name} permission`).selectOption(status);
    },
    async shareFiles(files: TestFile[]) {
      await page.getByLabel('Share files').setInputFiles(files);
    },
    async shareText(text: string) {
      await page.getByLabel('Text to share').fill(text);
      await getButton('Share text').click();
    },
  };
}
