import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput, type TextInputRef } from '../../components/AppTextInput';
import { SIGN_IN_CODE_LENGTH } from '../../domain/parseSignInCode';
import { RADII } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';

interface Props {
  code: string;
  onChangeText(text: string): void;
  ref: Ref<TextInputRef>;
}

/** One transparent input covers the cells, so that paste and one-time-code autofill work. */
export function CodeInput({ code, onChangeText, ref }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === code.length && styles.activeCell]}
          >
            <AppText size="ticketTitle" font="monospace">
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        ref={ref}
        autoFocus
        caretHidden
        aria-label={t('emailCode.label')}
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputMode="numeric"
        value={code}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    cells: { flexDirection: 'row', gap: 8 },
    cell: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.surface,
      borderRadius: RADII.field,
      borderWidth: 1,
      flex: 1,
      justifyContent: 'center',
      minHeight: 60,
    },
    activeCell: { borderColor: colors.text },
    input: { color: colors.transparent },
  }),
);
