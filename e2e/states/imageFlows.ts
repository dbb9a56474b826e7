import { expect } from '@playwright/test';

import { signIn, signInWithSampleData } from '../support/accountSteps';
import { pickScreenshots } from '../support/benefitSteps';
import { drawCouponFile } from '../support/files';
import type { Preview } from '../support/openPreview';
import { getSampleTitle } from './sampleTexts';
import type { StateFlows } from './stateFlow.types';

/** Delays the barcode decoder's download, and so the first recognition, until the returned function is called. */
async function suspendRecognition({ page }: Preview): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route('**/zxing_reader*.wasm', async route => {
    await promise;
    await route.continue();
  });
  return resolve;
}

export const IMAGE_FLOWS: StateFlows = {
  'Confirm from an image': async (preview, captureState) => {
    const { phone, panel, t } = preview;
    const title = getSampleTitle(preview, 'used');
    const codeField = phone.getField(t('confirm.field.code'));
    await signIn(preview);
    await panel.setFault('recognition');
    await pickScreenshots(preview, [await drawCouponFile(preview, { title })]);
    await captureState('confirm-failed', t('confirm.recognitionFailed'));

    const resumeRecognition = await suspendRecognition(preview);
    await panel.setFault('none');
    await phone.tapButton(t('common.retry'));
    await captureState('confirm-reading', t('confirm.reading'));

    resumeRecognition();
    await expect(codeField).toHaveValue(/./);
    await captureState('confirm-image', t('confirm.title'));

    await codeField.clear();
    await phone.tapButton(t('confirm.save'));
    await phone.tapRow(title);
    await captureState('detail-image-only', 'D-10');
  },

  'Confirm in a batch': async (preview, captureState) => {
    const { phone, t } = preview;
    await signInWithSampleData(preview);
    const duplicateFile = await drawCouponFile(preview, {
      illustration: 'coffee',
      title: getSampleTitle(preview, 'image'),
      code: '482190357716',
      expiresOn: '2027-01-11',
    });
    const otherFile = await drawCouponFile(preview);
    await pickScreenshots(preview, [duplicateFile, otherFile]);
    await captureState('confirm-batch-duplicate', t('confirm.duplicateTitle'));

    await phone.tapButton(t('common.cancel'));
    await captureState(
      'confirm-batch-discard-dialog',
      t('confirm.discardBody'),
    );
  },
};
