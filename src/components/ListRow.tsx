import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  hint?: string;
  value?: string;
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  icon,
  label,
  hint,
  value,
  accessory,
  isDestructive,
  onPress,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      <Icon
        name={icon}
        color={isDestructive ? 'dangerText' : 'textSecondary'}
      />
      <View style={styles.text}>
        <View style={styles.label}>
          <AppText color={isDestructive ? 'dangerText' : 'text'}>
            {label}
          </AppText>
          {hint && (
            <AppText size="footnote" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
        {value && (
          <AppText size="subhead" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[label, hint, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {!isDestructive && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
      flexDirection: 'row',
      minHeight: 50,
    },
    text: {
      alignItems: 'center',
      columnGap: 12,
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginLeft: 12,
      paddingVertical: 8,
    },
    label: { flexShrink: 1 },
  }),
);
