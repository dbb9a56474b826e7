import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SCREEN_MARGIN } from '../../libs/theme/layout';

interface Props {
  isFiltered: boolean;
  soonCount: number;
  totalCount: number;
  onChange(isFiltered: boolean): void;
}

export function FilterBar({
  isFiltered,
  soonCount,
  totalCount,
  onChange,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Chip
        role="checkbox"
        icon={isFiltered ? 'check' : 'timer-sand'}
        label={t('home.filter', { total: soonCount })}
        isSelected={isFiltered}
        onPress={() => onChange(!isFiltered)}
      />
      <AppText size="subhead" color="textSecondary">
        {t('home.activeCount', { total: totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    columnGap: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: 2,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
