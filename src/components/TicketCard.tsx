import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Perforation } from './Perforation';

/** From this font scale, the text moves below the thumbnail to have room for whole words. */
const STACKED_FONT_SCALE = 1.5;

interface TicketCardProps {
  children: ReactNode;
  /** The content to the right of the tear line. */
  stub: ReactNode;
  isOnBrand?: boolean;
}

export function TicketCard({ children, stub, isOnBrand }: TicketCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOnBrand && styles.cardOnBrand]}>
      <View style={styles.main}>{children}</View>
      <Perforation
        direction="vertical"
        color={isOnBrand ? 'brand' : 'background'}
      />
      <View style={styles.stub}>{stub}</View>
    </View>
  );
}

/** Larger text gets more lines, so that about as much of it is shown. */
function scaleLineCount(lineCount: number): number {
  return Math.round(lineCount * Math.max(PixelRatio.getFontScale(), 1));
}

interface TicketSummaryProps {
  thumbnail: ReactNode;
  place: string | null;
  title: string;
  caption: string;
  balanceText?: string;
  footnote?: string;
}

export function TicketSummary({
  thumbnail,
  place,
  title,
  caption,
  balanceText,
  footnote,
}: TicketSummaryProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.summary,
        PixelRatio.getFontScale() >= STACKED_FONT_SCALE &&
          styles.stackedSummary,
      ]}
    >
      {thumbnail}
      <View style={styles.text}>
        {place && (
          <AppText
            size="footnote"
            font="semibold"
            color="textSecondary"
            numberOfLines={scaleLineCount(1)}
          >
            {place}
          </AppText>
        )}
        <AppText font="semibold" numberOfLines={scaleLineCount(2)}>
          {title}
        </AppText>
        {balanceText && (
          <AppText size="footnote" font="semibold" color="brandText">
            {balanceText}
          </AppText>
        )}
        <AppText size="footnote" color="textSecondary">
          {caption}
        </AppText>
        {footnote && (
          <AppText size="footnote" color="textSecondary">
            {footnote}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: RADII.card,
      flexDirection: 'row',
    },
    cardOnBrand: { backgroundColor: colors.background },
    main: { flex: 1 },
    stub: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: '22.5%',
      paddingHorizontal: 4,
    },
    summary: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 12,
      padding: 12,
      paddingRight: 8,
    },
    stackedSummary: { alignItems: 'stretch', flexDirection: 'column' },
    text: { flexShrink: 1, gap: 2 },
  }),
);
