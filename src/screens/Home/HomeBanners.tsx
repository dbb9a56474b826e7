import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ReminderStatusBanner } from '../../components/ReminderStatusBanner';
import { useReminderProblem } from '../../hooks/useReminderProblem';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SCREEN_MARGIN } from '../../libs/theme/layout';

export function HomeBanners({
  hasActiveBenefits,
}: {
  hasActiveBenefits: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sweep } = useServices();
  const reminderProblem = useReminderProblem();
  const newlyExpiredCount = useStoreValue(
    'benefits',
    state => state.newlyExpiredCount,
  );

  function openExpiredBenefits() {
    sweep.dismissExpiryNotice();
    navigation.navigate('Tabs', {
      screen: 'Archive',
      params: { status: 'expired' },
    });
  }

  return (
    <>
      {hasActiveBenefits && reminderProblem && (
        <View style={styles.banner}>
          <ReminderStatusBanner problem={reminderProblem} />
        </View>
      )}
      {newlyExpiredCount > 0 && (
        <View style={styles.banner}>
          <Banner
            tone="neutral"
            icon="archive-clock-outline"
            title={t('home.newlyExpired', { count: newlyExpiredCount })}
            body={t('home.newlyExpiredBody')}
            action={{ label: t('common.view'), onPress: openExpiredBenefits }}
            onDismiss={sweep.dismissExpiryNotice}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
