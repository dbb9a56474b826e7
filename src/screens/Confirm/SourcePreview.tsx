import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ExpandableImage } from '../../components/ExpandableImage';
import { RADII } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';
import type { BenefitSource } from '../../types/benefit.types';
import type { ExtractionResult } from '../../types/extraction.types';
import { splitTextByRanges } from './splitTextByRanges';

const PREVIEW_HEIGHT = 148;
const IMAGE_PADDING = 8;

interface Props {
  source: Pick<BenefitSource, 'imagePath' | 'sourceText'>;
  /** Its values are marked in the text. */
  extraction?: ExtractionResult;
}

export function SourcePreview({
  source: { imagePath, sourceText },
  extraction,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (imagePath !== null) {
    return (
      <View style={[styles.frame, styles.imageFrame]}>
        <ExpandableImage
          imagePath={imagePath}
          height={PREVIEW_HEIGHT - 2 * IMAGE_PADDING}
        />
      </View>
    );
  }
  if (sourceText === null) {
    return null;
  }
  const segments = splitTextByRanges(
    extraction?.normalizedText ?? sourceText,
    Object.values(extraction?.ranges ?? {}),
  );
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      role="group"
      tabIndex={0}
      aria-label={t('detail.sourceText')}
      style={styles.frame}
      contentContainerStyle={styles.textContent}
    >
      <AppText size="label" color="textSecondary" style={styles.text}>
        {segments.map(({ text, isMarked }, index) =>
          isMarked ? (
            <AppText
              key={index}
              size="label"
              font="semibold"
              style={[styles.text, styles.mark]}
            >
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      backgroundColor: colors.surface,
      borderRadius: RADII.field,
      marginBottom: 4,
      maxHeight: PREVIEW_HEIGHT,
    },
    imageFrame: { padding: IMAGE_PADDING },
    textContent: { paddingHorizontal: 14, paddingVertical: 12 },
    text: { lineHeight: 22 },
    mark: { backgroundColor: colors.brandSurface },
  }),
);
