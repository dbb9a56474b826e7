import { signInWithSampleData } from '../support/accountSteps';
import { getSampleTitle } from './sampleTexts';
import type { StateFlows } from './stateFlow.types';

export const ARCHIVE_FLOWS: StateFlows = {
  Archive: async (preview, captureState) => {
    const { phone, t } = preview;
    const usedTitle = getSampleTitle(preview, 'used');
    const expiredTitle = getSampleTitle(preview, 'expired');
    await signInWithSampleData(preview);
    await phone.tapTab(t('tabs.Archive'));
    await captureState('archive-used', usedTitle);

    await phone.tapButton(t('archive.actions', { title: usedTitle }));
    await captureState('archive-used-actions', t('archive.restoreHint'));

    await phone.tapDialogButton(t('common.close'));
    await phone.tapRow(usedTitle);
    await captureState('detail-used', t('archive.restore'));

    await phone.tapButton(t('common.back'));
    await phone.tapRow(getSampleTitle(preview, 'imageRemoved'));
    await captureState('detail-image-removed', t('archive.addAgain'));

    await phone.tapButton(t('common.back'));
    await phone.tapTab(t('archive.expiredTab', { total: 1 }));
    await captureState('archive-expired', expiredTitle);

    await phone.tapButton(t('archive.actions', { title: expiredTitle }));
    await captureState('archive-expired-actions', t('archive.addAgainHint'));

    await phone.tapDialogButton(t('common.close'));
    await phone.tapRow(expiredTitle);
    await captureState('detail-expired', t('detail.expiredHint'));

    await phone.tapButton(t('archive.addAgain'));
    await captureState('confirm-add-again', t('confirm.chooseDate'));
  },
};
