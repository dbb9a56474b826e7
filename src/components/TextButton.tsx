import { StyleSheet } from 'react-native';

import type { ColorName } from '../libs/theme/colors';
import { CHROME_MAX_FONT_SCALE } from '../libs/theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** 'text' marks a secondary action, which also has the regular weight. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'brandText',
  isDisabled,
}: Props) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        color={color}
        font={color === 'text' ? 'regular' : 'semibold'}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
