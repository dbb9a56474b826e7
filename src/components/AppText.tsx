import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../libs/theme/colors';
import {
  FONT_FAMILIES,
  getMaxFontScale,
  TYPE_SCALE,
} from '../libs/theme/typography';
import { useTheme } from '../libs/theme/useTheme';

interface Props extends TextProps {
  size?: keyof typeof TYPE_SCALE;
  font?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center';
}

export function AppText({
  size = 'callout',
  font = 'regular',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(size)}
      style={[
        TYPE_SCALE[size],
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[font],
          textAlign: align,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
