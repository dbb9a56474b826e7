import { signIn } from '../support/accountSteps';
import {
  openDatePicker,
  openManualEntry,
  openPasteText,
  selectExpiryDate,
} from '../support/benefitSteps';
import { MESSAGES } from './sampleTexts';
import type { StateFlows } from './stateFlow.types';

export const CONFIRM_FLOWS: StateFlows = {
  'Paste text and Confirm': async (preview, captureState) => {
    const { language, phone, panel, t } = preview;
    const message = MESSAGES[language].complete;
    await signIn(preview);
    await openPasteText(preview, message);
    await captureState('paste', t('paste.fromClipboard'));

    await phone.tapButton(t('paste.clear'));
    await phone.tapButton(t('paste.submit'));
    await captureState('paste-error', t('importError.emptyText'));

    await phone.getField(t('paste.label')).fill(message);
    await phone.tapButton(t('common.cancel'));
    await captureState('paste-discard-dialog', t('paste.discardTitle'));

    await phone.tapDialogButton(t('confirm.keepEditing'));
    await phone.tapButton(t('paste.submit'));
    await captureState('confirm-text', t('confirm.title'));

    await openDatePicker(preview);
    await captureState('confirm-date-picker', t('common.done'));

    await phone.tapDialogButton(t('common.done'));
    await panel.setFault('storage');
    await phone.tapButton(t('confirm.save'));
    await captureState('confirm-save-error', t('error.storageFull'));

    await selectExpiryDate(preview, '2026-12-31');
    await phone.tapButton(t('confirm.save'));
    await captureState('confirm-expired-dialog', t('confirm.expiredTitle'));

    await phone.tapDialogButton(t('confirm.keepEditing'));
    await phone.tapButton(t('common.cancel'));
    await captureState('confirm-discard-dialog', t('confirm.discardBody'));
  },

  'Confirm with incomplete input': async (preview, captureState) => {
    const { language, phone, panel, t } = preview;
    const messages = MESSAGES[language];
    await signIn(preview);
    await panel.shareText(messages.withoutYear);
    await captureState(
      'confirm-inferred-year',
      t('confirm.yearInferred', { year: 2027 }),
    );

    await phone.tapButton(t('common.cancel'));
    await openPasteText(preview, messages.ambiguousDate);
    await phone.tapButton(t('paste.submit'));
    await captureState('confirm-candidates', t('confirm.dateCandidates'));

    await phone.tapButton(t('common.cancel'));
    await openPasteText(preview, messages.withoutCoupon);
    await phone.tapButton(t('paste.submit'));
    await captureState('confirm-nothing-found', t('confirm.nothingFound'));

    await phone.tapButton(t('common.cancel'));
    await openManualEntry(preview);
    await captureState('confirm-manual', t('confirm.manualTitle'));

    await phone.tapButton(t('confirm.save'));
    await captureState('confirm-required-errors', t('confirm.dateRequired'));
  },
};
