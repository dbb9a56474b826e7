import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextButton } from '../../components/TextButton';
import { CancelDraftButton } from '../../components/CancelDraftButton';
import { getImportErrorCode } from '../../domain/imports/ImportError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, RADII } from '../../libs/theme/layout';
import { TYPE_SCALE } from '../../libs/theme/typography';
import { createStylesHook } from '../../libs/theme/useTheme';
import type { RootScreenProps } from '../../types/navigation.types';

function useClipboardText(): string {
  const { clipboard } = useServices().adapters;
  const [clipboardText, setClipboardText] = useState('');
  useEffect(() => {
    // A refused read is equivalent to an empty clipboard: the user can still paste or type.
    clipboard.readText().then(setClipboardText, () => setClipboardText(''));
  }, [clipboard]);
  return clipboardText;
}

export function PasteTextScreen({ navigation }: RootScreenProps<'PasteText'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { imports } = useServices();
  const { runAction, isPending, error, clearError } = useAsyncAction();
  const clipboardText = useClipboardText();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? clipboardText;

  function changeText(nextText: string) {
    setTypedText(nextText);
    clearError();
  }

  async function importText() {
    await imports.importText(text);
    navigation.replace('Confirm', { mode: 'import' });
  }

  return (
    <Screen
      header={
        <Header
          title={t('addSheet.paste')}
          left={
            <CancelDraftButton
              question={t('paste.discardTitle')}
              needsConfirmation={Boolean(typedText)}
              onDiscard={() => navigation.pop()}
            />
          }
        />
      }
      footer={
        <Button
          label={t('paste.submit')}
          isPending={isPending}
          onPress={() => runAction(importText)}
        />
      }
    >
      <ScrollBody gap={0}>
        <AppTextInput
          multiline
          aria-label={t('paste.label')}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={t('paste.placeholder')}
          value={text}
          onChangeText={changeText}
          style={[styles.input, error !== null && styles.invalidInput]}
        />
        {error !== null && (
          <FieldMessage
            isError
            text={t(`importError.${getImportErrorCode(error, 'writeFailed')}`, {
              count: 1,
            })}
          />
        )}
        <View style={styles.toolbar}>
          <View style={styles.origin}>
            {typedText === null && text !== '' && (
              <>
                <Icon
                  name="clipboard-check-outline"
                  size={16}
                  color="textSecondary"
                />
                <AppText
                  size="footnote"
                  color="textSecondary"
                  style={styles.originText}
                >
                  {t('paste.fromClipboard')}
                </AppText>
              </>
            )}
          </View>
          {text !== '' && (
            <TextButton
              label={t('paste.clear')}
              onPress={() => changeText('')}
            />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    input: {
      backgroundColor: colors.surface,
      borderColor: colors.text,
      borderRadius: RADII.field,
      borderWidth: 1,
      fontSize: TYPE_SCALE.callout.fontSize,
      height: 260,
      lineHeight: 24,
      marginTop: 8,
      padding: 14,
      verticalAlign: 'top',
    },
    invalidInput: { borderColor: colors.dangerText },
    toolbar: { flexDirection: 'row', gap: 12, minHeight: MIN_TOUCH_SIZE },
    origin: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 4 },
    originText: { flex: 1 },
  }),
);
