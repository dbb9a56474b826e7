import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

/** Stays at the top of the screen, where the keyboard does not cover it. */
export function NoSearchResults() {
  const { t } = useTranslation();
  useAnnouncement(t('search.emptyTitle'));
  return (
    <View style={styles.container}>
      <EmptyState
        icon="magnify"
        title={t('search.emptyTitle')}
        body={t('search.emptyBody')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, paddingTop: 24 },
});
