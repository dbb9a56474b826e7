import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tag } from './Tag';

interface Props {
  label: string;
  children: ReactNode;
  icon?: IconName;
  /** Marks a value that extraction filled in. */
  needsCheck?: boolean;
  hasError?: boolean;
  isFocused?: boolean;
}

/** The tag shares the label's row, so that the value has the full width for checking. */
export function FieldFrame({
  label,
  children,
  icon,
  needsCheck,
  hasError,
  isFocused,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        needsCheck && styles.needsCheck,
        isFocused && styles.focused,
        hasError && styles.error,
      ]}
    >
      <View style={styles.row}>
        <AppText size="footnote" color="textSecondary" style={styles.content}>
          {label}
        </AppText>
        {needsCheck && <Tag label={t('confirm.pleaseCheck')} />}
      </View>
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        {icon && <Icon name={icon} size={22} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      backgroundColor: colors.surface,
      borderColor: colors.surface,
      borderRadius: RADII.field,
      borderWidth: 1,

      paddingBottom: 7,
      paddingLeft: 14,
      paddingRight: 10,
      paddingTop: 6,
    },
    needsCheck: {
      backgroundColor: colors.highlight,
      borderColor: colors.brandSurface,
    },
    focused: { borderColor: colors.text },
    error: { borderColor: colors.dangerText },
    content: { flex: 1 },
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 4,
      minHeight: 22,
    },
  }),
);
