import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../libs/theme/colors';
import { BUTTON_HEIGHT } from '../libs/theme/layout';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'button', border: 'button', content: 'buttonText' },
  apple: { fill: 'appleButton', border: 'appleButton', content: 'buttonText' },
  danger: { fill: 'danger', border: 'danger', content: 'white' },
  outline: { fill: 'background', border: 'text', content: 'text' },
  plain: { fill: 'background', border: 'background', content: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Disables the button without dimming it, for a state so brief that it would flicker. */
  isInert?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
  isInert = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isInert || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isDisabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isPending && icon && <Icon name={icon} size={22} color={content} />}
      <AppText
        size="body"
        font="semibold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
