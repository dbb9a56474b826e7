import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Barcode } from '../../components/Barcode';
import { CouponCode } from '../../components/CouponCode';
import { IconButton } from '../../components/IconButton';
import { StoredImage } from '../../components/StoredImage';
import { HEADER_HEIGHT, RADII, SCREEN_MARGIN } from '../../libs/theme/layout';
import { CHROME_MAX_FONT_SCALE } from '../../libs/theme/typography';
import { createStylesHook } from '../../libs/theme/useTheme';
import type { RootScreenProps } from '../../types/navigation.types';
import { useScanningDisplay } from './useScanningDisplay';
import { useZoomGesture } from './useZoomGesture';

const BARCODE_HEIGHT = 180;
/** Keeps an unzoomed image clear of the hint. */
const HINT_CLEARANCE = 44;

export function FullscreenScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Fullscreen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const closeScreen = () => navigation.goBack();
  const { gesture, contentStyle, backdropStyle } = useZoomGesture(closeScreen);
  const { hasBrightnessFailed } = useScanningDisplay();

  return (
    <View onAccessibilityEscape={closeScreen} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View
            style={[
              styles.content,
              {
                paddingTop: insets.top + HEADER_HEIGHT,
                paddingBottom: insets.bottom + HINT_CLEARANCE,
              },
              contentStyle,
            ]}
          >
            {params.content === 'image' ? (
              <StoredImage
                accessible
                aria-label={t('detail.image')}
                imagePath={params.imagePath}
                resizeMode="contain"
                resizeMethod="none"
                style={styles.fill}
              />
            ) : (
              <View style={styles.barcode}>
                <Barcode
                  payload={params.payload}
                  maxWidth={width}
                  height={BARCODE_HEIGHT}
                />
                <View style={styles.code}>
                  <CouponCode code={params.payload} color="black" />
                </View>
              </View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        style={[styles.control, styles.closeButton, { top: insets.top + 6 }]}
      >
        <IconButton
          icon="close"
          color="white"
          label={t('common.close')}
          onPress={closeScreen}
        />
      </View>
      <View
        style={[styles.control, styles.hint, { bottom: insets.bottom + 6 }]}
      >
        <AppText
          size="footnote"
          color="onBlackSecondary"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          align="center"
        >
          {t(
            hasBrightnessFailed
              ? 'fullscreen.brightnessFailed'
              : 'fullscreen.hint',
          )}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.black },
    content: { flex: 1, justifyContent: 'center' },
    barcode: {
      alignItems: 'center',
      backgroundColor: colors.white,
      gap: 20,
      paddingVertical: 48,
    },
    code: { alignSelf: 'stretch', paddingHorizontal: SCREEN_MARGIN },
    control: {
      backgroundColor: colors.scrim,
      borderRadius: RADII.pill,
      position: 'absolute',
    },
    closeButton: { left: 10 },
    hint: {
      alignSelf: 'center',
      paddingHorizontal: 12,
      paddingVertical: 4,
      pointerEvents: 'none',
    },
  }),
);
