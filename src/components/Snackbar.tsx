import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { useStoreValue } from '../hooks/useStoreValue';
import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import type { SnackbarMessage } from '../services/stores';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 100;
const ACTION_DURATION_MS = 4000;

function getDuration({ text, action }: SnackbarMessage): number {
  return (
    BASE_DURATION_MS +
    text.length * DURATION_PER_CHARACTER_MS +
    (action ? ACTION_DURATION_MS : 0)
  );
}

export function Snackbar() {
  const styles = useStyles();
  const { stores } = useServices();
  const message = useStoreValue('snackbar', state => state.message);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (message === null) {
      return;
    }
    const timer = setTimeout(
      () => stores.snackbar.setState({ message: null }),
      getDuration(message),
    );
    return () => clearTimeout(timer);
  }, [message, stores]);

  if (message === null) {
    return null;
  }
  const { text, action } = message;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(180)}
      style={[styles.snackbar, !action && styles.passive]}
    >
      <AppText size="subhead" color="buttonText" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <TextButton
          color="buttonAccent"
          label={action.label}
          onPress={() => {
            stores.snackbar.setState({ message: null });
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    snackbar: {
      alignItems: 'center',
      backgroundColor: colors.button,
      borderRadius: RADII.field,
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: 16,
    },
    passive: { pointerEvents: 'none' },
    text: { flex: 1, paddingVertical: 15 },
  }),
);
