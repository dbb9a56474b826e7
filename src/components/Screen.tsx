import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { Snackbar } from './Snackbar';

export const FooterHeightContext = createContext(0);

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  onTouchStart?(): void;
}

export function Screen({
  header,
  children,
  footer,
  floatingButton,
  hasTabBar,
  onTouchStart,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      onTouchStart={onTouchStart}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      {header}
      <View style={styles.body}>
        <FooterHeightContext value={footerHeight}>
          {children}
        </FooterHeightContext>
        <View style={styles.floatingLayer}>
          {floatingButton}
          {isFocused && <Snackbar />}
        </View>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    body: { flex: 1 },
    floatingLayer: {
      bottom: 12,
      gap: 8,
      left: SCREEN_MARGIN,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: SCREEN_MARGIN,
    },
    footer: {
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      gap: 12,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: 12,
    },
  }),
);
