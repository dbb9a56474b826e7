import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SCREEN_MARGIN } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';
import type { ArchivedStatus, Benefit } from '../../types/benefit.types';

const STATUSES: ArchivedStatus[] = ['used', 'expired'];

interface Props {
  /** Counted per tab. */
  benefits: Benefit[];
  selectedStatus: ArchivedStatus;
  onSelect(status: ArchivedStatus): void;
}

export function StatusTabs({ benefits, selectedStatus, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {STATUSES.map(status => {
        const isSelected = status === selectedStatus;
        const total = benefits.filter(
          benefit => benefit.status === status,
        ).length;
        return (
          <Touchable
            key={status}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(status)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              size="subhead"
              font="semibold"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {t(`archive.${status}Tab`, { total })}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    tabs: {
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
      flexDirection: 'row',
      marginBottom: 8,
      paddingHorizontal: SCREEN_MARGIN,
    },
    tab: {
      borderBottomColor: colors.transparent,
      borderBottomWidth: 3,
      flex: 1,
    },
    selectedTab: { borderBottomColor: colors.brand },
  }),
);
