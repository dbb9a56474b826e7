import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '../libs/theme/colors';
import { useTheme } from '../libs/theme/useTheme';

const LINE_WIDTH = 2;
const NOTCH_SIZE = 18;
const CROSS_OFFSET = (LINE_WIDTH - NOTCH_SIZE) / 2;
const END_OFFSET = -NOTCH_SIZE / 2;
const LINES = {
  vertical: { x1: '50%', x2: '50%', y1: 0, y2: '100%' },
  horizontal: { x1: 0, x2: '100%', y1: '50%', y2: '50%' },
};

interface Props {
  direction: keyof typeof LINES;
  /** The color behind the ticket. */
  color?: ColorName;
}

/** A dashed tear line with a notch at each end. */
function PerforationView({ direction, color = 'background' }: Props) {
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={[styles.perforation, styles[direction]]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          {...LINES[direction]}
          stroke={backgroundColor}
          strokeWidth={LINE_WIDTH}
          strokeDasharray="5 4"
        />
      </Svg>
      <View
        style={[styles.notch, styles[`${direction}Start`], { backgroundColor }]}
      />
      <View
        style={[styles.notch, styles[`${direction}End`], { backgroundColor }]}
      />
    </View>
  );
}

export const Perforation = memo(PerforationView);

const styles = StyleSheet.create({
  perforation: { alignSelf: 'stretch', pointerEvents: 'none', zIndex: 1 },
  vertical: { width: LINE_WIDTH },
  horizontal: { height: LINE_WIDTH },
  notch: {
    borderRadius: NOTCH_SIZE / 2,
    height: NOTCH_SIZE,
    position: 'absolute',
    width: NOTCH_SIZE,
  },
  verticalStart: { left: CROSS_OFFSET, top: END_OFFSET },
  verticalEnd: { bottom: END_OFFSET, left: CROSS_OFFSET },
  horizontalStart: { left: END_OFFSET, top: CROSS_OFFSET },
  horizontalEnd: { right: END_OFFSET, top: CROSS_OFFSET },
});
