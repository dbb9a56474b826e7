import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE } from '../libs/theme/typography';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';

export function Tag({ label }: { label: string }) {
  return (
    <View style={useStyles().tag}>
      <AppText
        size="caption"
        font="semibold"
        color="brandText"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    tag: {
      backgroundColor: colors.brandSurface,
      borderRadius: 8,
      paddingHorizontal: 8,
      paddingVertical: 3,
    },
  }),
);
