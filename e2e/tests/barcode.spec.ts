import { expect } from '@playwright/test';

import { signIn } from '../support/accountSteps';
import { saveImport } from '../support/benefitSteps';
import { test } from '../support/fixtures';
import { scanScreen } from '../support/scanScreen';

const DISPLAYS = [
  { colorScheme: 'light', phoneWidth: 320, deviceScaleFactor: 2 },
  { colorScheme: 'dark', phoneWidth: 320, deviceScaleFactor: 2 },
  { colorScheme: 'light', phoneWidth: 390, deviceScaleFactor: 3 },
  { colorScheme: 'dark', phoneWidth: 390, deviceScaleFactor: 3 },
] as const;

const CODES = [
  '004821903577',
  '0880123456789',
  '6048227193508841',
  '000912345678901234567890',
];

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme} theme at ${display.phoneWidth} points`, () => {
    test.use(display);

    for (const code of CODES) {
      test(`a screenshot of Detail decodes to the ${code.length}-digit code`, async ({
        preview,
      }) => {
        const { phone, panel } = preview;
        await signIn(preview);
        await panel.shareText(
          `상품명: 카페라떼\n유효기간: 2027.03.31\n쿠폰번호: ${code}`,
        );
        await saveImport(preview);

        await phone.tapRow('카페라떼');

        await expect(
          phone.getButton('Show the barcode full screen'),
        ).toBeVisible();
        expect(await scanScreen(preview)).toEqual([code]);
      });
    }
  });
}
