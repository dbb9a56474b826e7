import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  body?: string;
  children?: ReactNode;
  action: ButtonProps;
  cancelLabel?: string;
  onClose(): void;
}

export function DialogCard({
  title,
  body,
  children,
  action,
  cancelLabel,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.card,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.text}>
            <AppText role="heading" size="title" font="semibold">
              {title}
            </AppText>
            {body && (
              <AppText size="subhead" color="textSecondary">
                {body}
              </AppText>
            )}
          </View>
          {children}
        </ScrollView>
        <Button {...action} />
        <Button
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={action.isPending}
          onPress={onClose}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

export function Dialog(props: Props) {
  function closeUnlessPending() {
    if (!props.action.isPending) {
      props.onClose();
    }
  }
  return (
    <Overlay label={props.title} onClose={closeUnlessPending}>
      <DialogCard {...props} onClose={closeUnlessPending} />
    </Overlay>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    backdrop: {
      backgroundColor: colors.backdrop,
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: SCREEN_MARGIN,
    },
    card: {
      backgroundColor: colors.background,
      borderRadius: RADII.ticket,
      flexShrink: 1,
      padding: 24,
      paddingBottom: 10,
    },
    content: { gap: 16, paddingBottom: 20 },
    text: { gap: 8 },
  }),
);
