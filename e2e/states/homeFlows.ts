import { signIn, signInWithSampleData } from '../support/accountSteps';
import { searchBenefits } from '../support/benefitSteps';
import { CORRUPT_IMAGE, PDF_FILE } from '../support/files';
import { getSampleTitle } from './sampleTexts';
import type { StateFlows } from './stateFlow.types';

const SEARCH_QUERIES = { en: 'co', ko: 'ㅅㅌ' };

export const HOME_FLOWS: StateFlows = {
  'Empty screens and Add sheet': async (preview, captureState) => {
    const { phone, panel, t } = preview;
    await signIn(preview);
    await captureState('home-empty', t('home.emptyTitle'));

    await phone.tapButton(t('home.add'));
    await captureState('add-sheet', t('addSheet.pickHint'));

    await panel.setPermission('Photo', 'denied');
    await phone.tapRow(t('addSheet.pick'));
    await captureState('add-sheet-denied', t('addSheet.deniedTitle'));

    await phone.tapButton(t('common.close'));
    await phone.tapTab(t('tabs.Archive'));
    await captureState('archive-used-empty', t('archive.usedEmptyBody'));

    await phone.tapTab(t('archive.expiredTab', { total: 0 }));
    await captureState('archive-expired-empty', t('archive.expiredEmptyBody'));

    await phone.tapTab(t('tabs.Home'));
    await panel.shareFiles([CORRUPT_IMAGE, PDF_FILE]);
    await captureState('home-import-errors', t('importError.unsupportedType'));
  },

  'Home and search': async (preview, captureState) => {
    const { language, phone, t } = preview;
    const filter = phone.frame.getByRole('checkbox');
    await signInWithSampleData(preview);
    await captureState('home', t('home.soonSection'));

    await phone.scrollToEnd();
    await captureState('home-end', getSampleTitle(preview, 'latest'));

    await filter.check();
    await captureState('home-filtered', t('home.soonSection'));

    await filter.uncheck();
    await searchBenefits(preview, SEARCH_QUERIES[language]);
    await captureState('home-search', t('common.cancel'));

    await phone.frame.getByRole('searchbox').fill('sushi');
    await captureState('home-search-no-results', t('search.emptyTitle'));

    await phone.tapButton(t('common.cancel'));
    await phone.tapRow(getSampleTitle(preview, 'image'));
    await phone.tapButton(t('detail.markUsed'));
    await captureState('home-snackbar', t('detail.markedUsed'));
  },

  'Home banners': async (preview, captureState) => {
    const { phone, panel, t } = preview;
    await signInWithSampleData(preview);
    await panel.setPermission('Notification', 'denied');
    await captureState('home-reminders-off', t('home.remindersOffTitle'));

    await phone.tapRow(getSampleTitle(preview, 'image'));
    await captureState('detail-reminders-off', t('home.remindersOffBody'));

    await phone.tapButton(t('common.back'));
    await panel.setFault('scheduling');
    await panel.setPermission('Notification', 'granted');
    await captureState('home-reminders-failed', t('home.remindersFailedTitle'));

    await panel.setFault('none');
    await panel.advanceClock(1, 'week');
    await captureState('home-newly-expired', t('home.newlyExpiredBody'));

    await phone.tapButton(t('common.close'));
    await phone.frame.getByRole('checkbox').click();
    await captureState('home-filter-empty', t('home.filterEmptyTitle'));
  },
};
