import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_MARGIN } from '../libs/theme/layout';
import { FooterHeightContext } from './Screen';

/** Keeps the focused field's error message visible as well. */
const CARET_CLEARANCE = 44;

interface Props {
  children: ReactNode;
  gap?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling content of a Screen. It keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ children, gap = 16, ref }: Props) {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + CARET_CLEARANCE}
      extraKeyboardSpace={footerHeight}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.content, { gap }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: 24,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
});
