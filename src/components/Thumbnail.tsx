import { StyleSheet, View } from 'react-native';

import { TINTS } from '../libs/theme/colors';
import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import type { Benefit } from '../types/benefit.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';

export const THUMBNAIL_SIZE = 68;
// "G" in "[GS25]"
const FIRST_LETTER = /[0-9A-Za-zÀ-ɏ\u3040-\u9fff가-힣]/;

function selectTint(name: string) {
  const tints = Object.values(TINTS);
  const hash = [...name].reduce(
    (sum, character, index) => sum + character.charCodeAt(0) * (index + 1),
    0,
  );
  return tints[hash % tints.length];
}

export function Thumbnail({ benefit }: { benefit: Benefit }) {
  const styles = useStyles();

  if (benefit.imagePath !== null) {
    // A tall image overflows at the bottom, so that its top square is visible.
    const height = THUMBNAIL_SIZE / Math.min(benefit.imageAspectRatio ?? 1, 1);
    return (
      <View aria-hidden style={styles.frame}>
        <StoredImage
          imagePath={benefit.imagePath}
          style={{ height, width: THUMBNAIL_SIZE }}
        />
      </View>
    );
  }
  if (benefit.imageDeletedAt !== null) {
    return (
      <View style={[styles.frame, styles.centered]}>
        <Icon name="image-off-outline" color="textSecondary" />
      </View>
    );
  }
  const name = benefit.place ?? benefit.title;
  const tint = selectTint(name);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles.centered,
        { backgroundColor: tint.background },
      ]}
    >
      <AppText
        size="largeTitle"
        font="bold"
        allowFontScaling={false}
        style={{ color: tint.foreground }}
      >
        {(FIRST_LETTER.exec(name) ?? [...name])[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      backgroundColor: colors.border,
      borderRadius: RADII.field,
      height: THUMBNAIL_SIZE,
      overflow: 'hidden',
      width: THUMBNAIL_SIZE,
    },
    centered: { alignItems: 'center', justifyContent: 'center' },
  }),
);
