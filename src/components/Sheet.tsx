import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { isDismissGesture } from '../libs/isDismissGesture';
import { RADII, SCREEN_MARGIN } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';

const SLIDE_IN = { duration: 300, easing: Easing.out(Easing.cubic) };
const SLIDE_OUT = { duration: 200, easing: Easing.in(Easing.quad) };
/** Above the scroll threshold, so content that overflows at a large font scale scrolls first. */
const DRAG_ACTIVATION_DISTANCE = 16;

interface Props {
  title: string;
  children: ReactNode;
  onClose(): void;
}

export function Sheet({ title, children, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const translateY = useSharedValue(height);

  useEffect(() => {
    translateY.set(withTiming(0, SLIDE_IN));
  }, [translateY]);

  const slideOut = () => {
    'worklet';
    translateY.set(
      withTiming(height, SLIDE_OUT, isFinished => {
        if (isFinished) {
          scheduleOnRN(onClose);
        }
      }),
    );
  };

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      translateY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      if (isDismissGesture(event.translationY, event.velocityY)) {
        slideOut();
      } else {
        translateY.set(withTiming(0, SLIDE_IN));
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  return (
    <View style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={slideOut}
        style={[styles.dismissArea, { minHeight: insets.top + 24 }]}
      />
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          onAccessibilityEscape={slideOut}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + 12 },
            slideStyle,
          ]}
        >
          <View style={styles.handle} />
          <AppText
            role="heading"
            size="title"
            font="semibold"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop, flex: 1, overflow: 'hidden' },
    dismissArea: { flex: 1 },
    sheet: {
      backgroundColor: colors.background,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      flexShrink: 1,
    },
    handle: {
      alignSelf: 'center',
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      height: 5,
      marginTop: 10,
      width: 38,
    },
    title: { marginBottom: 8, marginHorizontal: SCREEN_MARGIN, marginTop: 20 },
    content: { paddingHorizontal: SCREEN_MARGIN },
  }),
);
