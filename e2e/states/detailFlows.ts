import { signInWithSampleData } from '../support/accountSteps';
import { submitAmount } from '../support/benefitSteps';
import { getSampleTitle } from './sampleTexts';
import type { StateFlows } from './stateFlow.types';

export const DETAIL_FLOWS: StateFlows = {
  'Detail and Fullscreen': async (preview, captureState) => {
    const { phone, t } = preview;
    await signInWithSampleData(preview);
    await phone.tapRow(getSampleTitle(preview, 'image'));
    await captureState('detail-barcode', t('detail.copyNumber'));

    await phone.tapButton(t('detail.showBarcode'));
    await captureState('fullscreen-barcode', t('fullscreen.hint'));

    await phone.tapButton(t('common.close'));
    await phone.tapRow(t('detail.image'));
    await captureState('fullscreen-image', t('fullscreen.hint'));

    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('common.delete'));
    await captureState('detail-delete-dialog', t('detail.deleteTitle'));

    await phone.tapDialogButton(t('common.cancel'));
    await phone.tapButton(t('common.back'));
    await phone.tapRow(getSampleTitle(preview, 'text'));
    await phone.tapButton(t('detail.edit'));
    await captureState('confirm-edit', t('confirm.editTitle'));

    await phone.getField(t('confirm.field.code')).clear();
    await phone.tapButton(t('confirm.save'));
    await captureState('detail-no-code', t('detail.noCode'));

    await phone.scrollToEnd();
    await captureState('detail-end', t('detail.sourceText'));
  },

  Balance: async (preview, captureState) => {
    const { phone, t } = preview;
    const formatWon = (number: string) => t('common.wonAmount', { number });
    await signInWithSampleData(preview);
    await phone.tapRow(getSampleTitle(preview, 'text'));
    await phone.tapRow(t('balance.start'));
    await captureState('balance-start-dialog', t('balance.startBody'));

    await phone.tapDialogButton(t('common.cancel'));
    await phone.tapButton(t('common.back'));
    await phone.tapRow(getSampleTitle(preview, 'giftCard'));
    await captureState('detail-balance', t('balance.usePart'));

    await phone.tapButton(
      t('balance.undoPayment', { amount: formatWon('4,200') }),
    );
    await captureState('balance-undo-dialog', t('balance.undoTitle'));

    await phone.tapDialogButton(t('common.cancel'));
    await phone.tapButton(t('balance.usePart'));
    await captureState('balance-payment-dialog', t('balance.usePartSubmit'));

    await submitAmount(preview, '20,000');
    await captureState(
      'balance-payment-error',
      t('amountError.exceedsBalance', { maximum: formatWon('17,300') }),
    );

    await submitAmount(preview, '17,300');
    await captureState('balance-empty-dialog', t('balance.emptyTitle'));
  },
};
