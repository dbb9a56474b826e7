import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** For a row of five chips, which share its free width. */
  isCompact?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected,
  isCompact,
}: Props) {
  const styles = useStyles();
  const contentColor = isSelected ? 'buttonText' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, isCompact && styles.compactTarget]}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={17} color={contentColor} />}
        <AppText
          size={isCompact ? 'footnote' : 'label'}
          font="semibold"
          color={contentColor}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    group: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
    target: { maxWidth: '100%', paddingVertical: 4 },
    chip: {
      alignItems: 'center',
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderRadius: RADII.pill,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      justifyContent: 'center',
      minHeight: 36,
      minWidth: 56,
      paddingHorizontal: 14,
      paddingVertical: 4,
    },
    compactTarget: { flexGrow: 0.2 },
    compact: { minWidth: 48, paddingHorizontal: 5 },
    selected: { backgroundColor: colors.button, borderColor: colors.button },
    label: { flexShrink: 1 },
  }),
);
