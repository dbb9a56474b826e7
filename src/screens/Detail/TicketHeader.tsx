import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge, ExpiryBadge } from '../../components/ExpiryBadge';
import { getStatusDate } from '../../domain/benefits/lifecycle';
import { getDaysUntilExpiry } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../libs/theme/useTheme';
import type { Benefit } from '../../types/benefit.types';

const SCALLOP_COUNT = 7;
const SCALLOP_SIZE = 18;

export function TicketHeader({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate } = useFormatter();
  const today = useToday();
  const { status } = benefit;

  return (
    <View style={[styles.header, status !== 'active' && styles.archivedHeader]}>
      <View style={styles.scallops}>
        {Array.from({ length: SCALLOP_COUNT }, (_, index) => (
          <View key={index} style={styles.scallop} />
        ))}
      </View>
      <View style={styles.placeRow}>
        <AppText
          size="subhead"
          font="semibold"
          color={status === 'active' ? 'brandText' : 'text'}
          style={styles.place}
        >
          {benefit.place}
        </AppText>
        {status === 'active' ? (
          <ExpiryBadge
            isOnBrandSurface
            daysUntilExpiry={getDaysUntilExpiry(benefit.expiresOn, today)}
          />
        ) : (
          <Badge text={t(`badge.${status}`)} />
        )}
      </View>
      <AppText role="heading" size="ticketTitle" font="bold">
        {benefit.title}
      </AppText>
      <AppText size="subhead">
        {t(`statusDate.${status}`, {
          date: formatFullDate(getStatusDate(benefit), 'weekday'),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      backgroundColor: colors.brandSurface,
      gap: 4,
      padding: 20,
      paddingBottom: 16,
      paddingTop: 24,
    },
    archivedHeader: { backgroundColor: colors.border },
    scallops: {
      flexDirection: 'row',
      justifyContent: 'space-evenly',
      left: 20,
      position: 'absolute',
      right: 20,
      top: -SCALLOP_SIZE / 2,
    },
    scallop: {
      backgroundColor: colors.background,
      borderRadius: SCALLOP_SIZE / 2,
      height: SCALLOP_SIZE,
      width: SCALLOP_SIZE,
    },
    placeRow: { alignItems: 'center', flexDirection: 'row', gap: 12 },
    place: { flex: 1 },
  }),
);
