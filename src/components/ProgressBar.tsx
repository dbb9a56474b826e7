import { StyleSheet, View } from 'react-native';

import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  isThin?: boolean;
}

export function ProgressBar({ label, fraction, isThin }: Props) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isThin && styles.thin]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      height: 8,
      overflow: 'hidden',
    },
    thin: { borderRadius: 0, height: 3 },
    fill: { backgroundColor: colors.brand, height: '100%' },
  }),
);
