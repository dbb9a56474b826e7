import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';

interface Props {
  cause: 'launch' | 'render';
  onRetry(): void;
}

export function FailureScreen({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`error.${cause}Title`)}
        body={t(`error.${cause}Body`)}
        action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
