import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII } from '../libs/theme/layout';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  hint: string;
  onPress(): void;
  isDestructive?: boolean;
  isPending?: boolean;
}

export function SheetOption({
  icon,
  label,
  hint,
  onPress,
  isDestructive,
  isPending,
}: Props) {
  const { colors } = useTheme();
  const accent = isDestructive ? 'dangerText' : 'brandText';
  const circleColor = isDestructive
    ? colors.dangerSurface
    : colors.brandSurface;
  return (
    <Touchable
      aria-label={`${label}, ${hint}`}
      aria-busy={isPending}
      onPress={() => onPress()}
      style={styles.option}
    >
      <View style={[styles.circle, { backgroundColor: circleColor }]}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors[accent]} />
        ) : (
          <Icon name={icon} color={accent} />
        )}
      </View>
      <View style={styles.text}>
        <AppText
          size="body"
          font="semibold"
          color={isDestructive ? 'dangerText' : 'text'}
        >
          {label}
        </AppText>
        <AppText size="footnote" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 12,
  },
  circle: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 48,
    justifyContent: 'center',
    width: 48,
  },
  text: { flex: 1 },
});
