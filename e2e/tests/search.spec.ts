import { expect } from '@playwright/test';

import { signInWithSampleData } from '../support/accountSteps';
import { getHomeRows, searchBenefits } from '../support/benefitSteps';
import { test } from '../support/fixtures';

test.beforeEach(({ preview }) => signInWithSampleData(preview));

test('Home search ignores case and spacing', async ({ preview }) => {
  await searchBenefits(preview, 'MAPLEcof');

  await expect(getHomeRows(preview)).toHaveText([/Iced Americano Tall/]);
});

test('Archive search finds part of a coupon number', async ({ preview }) => {
  const { phone } = preview;
  await phone.tapTab('Archive');

  await searchBenefits(preview, '5294 6671');

  await expect(phone.getButton(/ Used /)).toHaveText([/Large pizza/]);
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('search matches initial consonants', async ({ preview }) => {
    await searchBenefits(preview, 'ㅂㅂㅅㄴㅁ');

    await expect(preview.phone.getRow('까지')).toHaveText([/별빛시네마/]);
  });
});
