import { expect } from '@playwright/test';

import {
  generateEmailAddress,
  signIn,
  submitEmailAddress,
} from '../support/accountSteps';
import {
  fillTextFields,
  openManualEntry,
  selectExpiryDate,
} from '../support/benefitSteps';
import { LONG_CODES, LONG_TEXTS } from './sampleTexts';
import type { StateFlows } from './stateFlow.types';

export const LONG_CONTENT_FLOWS: StateFlows = {
  'Long e-mail address': async (preview, captureState) => {
    const { phone, panel, t } = preview;
    const email = generateEmailAddress(
      'alexandra.wolfeschlegelsteinhausen.personal.coupons',
    );
    await phone.tapButton(t('welcome.email'));
    await submitEmailAddress(preview, email);
    await captureState('long-email-code', t('emailCode.title'));

    await panel.restartApp();
    await signIn(preview, email);
    await phone.tapTab(t('tabs.Settings'));
    await phone.scrollToEnd();
    await captureState('long-settings', email);
  },

  'Long benefit': async (preview, captureState) => {
    const { language, phone, t } = preview;
    const values = { ...LONG_TEXTS[language], code: LONG_CODES.numeric };
    const { title } = values;
    await signIn(preview);
    await openManualEntry(preview);
    await selectExpiryDate(preview, '2030-12-31');
    await fillTextFields(preview, { ...values, title: `${title}!` });
    await phone.tapButton(t('confirm.save'));
    await captureState(
      'long-confirm-error',
      t('confirm.tooLong', { limit: 80 }),
    );

    await fillTextFields(preview, values);
    await captureState('long-confirm', t('confirm.field.title'));

    await phone.tapButton(t('confirm.save'));
    await captureState('long-home', t('home.laterSection'));

    await phone.tapRow(title);
    await captureState('long-detail', t('detail.markUsed'));
    await captureState('long-detail-numeric', LONG_CODES.numeric);

    await phone.tapButton(t('detail.edit'));
    await phone.getField(t('confirm.field.code')).fill(LONG_CODES.alphanumeric);
    await phone.tapButton(t('confirm.save'));
    await expect(phone.getButton(t('detail.copyCode'))).toBeVisible();
    await captureState('long-detail-alphanumeric', LONG_CODES.alphanumeric);
    await captureState('long-detail-note', values.note.trim());

    await phone.tapButton(t('common.delete'));
    await captureState('long-delete-dialog', t('detail.deleteTitle'));

    await phone.tapDialogButton(t('common.cancel'));
    await phone.tapButton(t('detail.markUsed'));
    await phone.tapTab(t('tabs.Archive'));
    await captureState('long-archive', t('archive.usedToday'));

    await phone.tapButton(t('archive.actions', { title }));
    await captureState('long-archive-actions', t('archive.restoreHint'));
  },
};
