import type { ComponentProps, ComponentRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import {
  FONT_FAMILIES,
  getMaxFontScale,
  TYPE_SCALE,
} from '../libs/theme/typography';
import { useTheme } from '../libs/theme/useTheme';

export type AppTextInputProps = ComponentProps<typeof TextInput>;
export type TextInputRef = ComponentRef<typeof TextInput>;

export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors } = useTheme();
  return (
    <TextInput
      cursorColor={colors.brandText}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize,
    padding: 0,
  },
});
