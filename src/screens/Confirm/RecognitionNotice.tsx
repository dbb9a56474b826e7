import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EXTRACTED_FIELDS } from '../../domain/extraction/extractBenefitFields';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../libs/theme/useTheme';
import type { ExtractionResult } from '../../types/extraction.types';
import type { PendingImport } from '../../types/import.types';

interface Props {
  pendingImport: PendingImport;
  extraction: ExtractionResult;
}

export function RecognitionNotice({ pendingImport, extraction }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { recognition } = useServices();
  const hasResult =
    extraction.dateCandidates.length > 0 ||
    EXTRACTED_FIELDS.some(name => extraction[name] !== undefined);

  switch (pendingImport.recognitionStatus) {
    case 'completed':
      return hasResult ? null : (
        <Banner
          tone="notice"
          icon="text-search"
          title={t('confirm.nothingFound')}
          body={t('confirm.enterBelow')}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="notice"
          title={t('confirm.recognitionFailed')}
          body={t('confirm.enterBelow')}
          action={{
            label: t('common.retry'),
            onPress: () => recognition.retryRecognition(pendingImport),
          }}
        />
      );
    default:
      return (
        <View role="status" style={styles.reading}>
          <ActivityIndicator aria-hidden color={colors.brandText} />
          <AppText size="subhead" font="semibold" color="brandText">
            {t('confirm.reading')}
          </AppText>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  reading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    justifyContent: 'center',
    paddingBottom: 8,
    paddingTop: 4,
  },
});
