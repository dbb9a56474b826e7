import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { useStoreValue } from '../hooks/useStoreValue';
import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

export function Snackbar() {
  const styles = useStyles();
  const { hideSnackbar } = useServices();
  const message = useStoreValue('snackbar', state => state.message);
  useAnnouncement(message?.text);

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
            hideSnackbar();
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
      // The outline separates it from a primary button, which has the same color.
      boxShadow: `0 0 0 2px ${colors.background}`,
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: 16,
    },
    passive: { pointerEvents: 'none' },
    text: { flex: 1, paddingVertical: 15 },
  }),
);
