import { expect } from '@playwright/test';

import {
  generateEmailAddress,
  submitEmailAddress,
} from '../support/accountSteps';
import { test } from '../support/fixtures';

test.use({ language: 'ko' });

test('the Korean code instruction starts with the address', async ({
  preview,
}) => {
  const { phone } = preview;
  const email = generateEmailAddress();
  await phone.tapButton('이메일로 계속하기');

  await submitEmailAddress(preview, email);

  await expect(phone.getText(/주소로 보낸/)).toHaveText(
    `${email} 주소로 보낸 6자리 인증번호를 입력해 주세요. 10분 동안 쓸 수 있어요.`,
  );
});
