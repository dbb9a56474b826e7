import { useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isDismissGesture } from '../../libs/isDismissGesture';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Limits a translation so that scaled content of the given length still covers the screen. */
function clampTranslation(
  translation: number,
  length: number,
  scale: number,
): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(translation, -limit, limit);
}

/** Pinch, pan and double-tap zoom for content that fills the window, and swipe down to dismiss. */
export function useZoomGesture(onDismiss: () => void) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const dismissDistance = useSharedValue(0);

  /** Returns the translation that keeps the point (x, y) stationary at nextScale. */
  const getZoomTranslation = (nextScale: number, x: number, y: number) => {
    'worklet';
    const ratio = nextScale / scale.get();
    return {
      x: clampTranslation(
        (x - width / 2) * (1 - ratio) + translateX.get() * ratio,
        width,
        nextScale,
      ),
      y: clampTranslation(
        (y - height / 2) * (1 - ratio) + translateY.get() * ratio,
        height,
        nextScale,
      ),
    };
  };

  const pinch = usePinchGesture({
    testID: 'fullscreen-pinch',
    onUpdate: event => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const translation = getZoomTranslation(
        nextScale,
        event.focalX,
        event.focalY,
      );
      translateX.set(translation.x);
      translateY.set(translation.y);
      scale.set(nextScale);
      dismissDistance.set(0);
    },
  });

  const pan = usePanGesture({
    testID: 'fullscreen-pan',
    averageTouches: true,
    onUpdate: event => {
      if (scale.get() > 1) {
        translateX.set(
          clampTranslation(
            translateX.get() + event.changeX,
            width,
            scale.get(),
          ),
        );
        translateY.set(
          clampTranslation(
            translateY.get() + event.changeY,
            height,
            scale.get(),
          ),
        );
      } else if (event.numberOfPointers === 1) {
        dismissDistance.set(Math.max(0, dismissDistance.get() + event.changeY));
      }
    },
    onDeactivate: event => {
      if (isDismissGesture(dismissDistance.get(), event.velocityY)) {
        scheduleOnRN(onDismiss);
      } else {
        dismissDistance.set(withTiming(0));
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const translation = getZoomTranslation(nextScale, event.x, event.y);
      translateX.set(withTiming(translation.x));
      translateY.set(withTiming(translation.y));
      scale.set(withTiming(nextScale));
    },
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() + dismissDistance.get() },
      { scale: scale.get() },
    ],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - dismissDistance.get() / height,
  }));

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    contentStyle,
    backdropStyle,
  };
}
