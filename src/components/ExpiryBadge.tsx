import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXPIRING_SOON_DAYS, URGENT_DAYS } from '../domain/benefits/selectors';
import type { ColorName } from '../libs/theme/colors';
import { RADII } from '../libs/theme/layout';
import { CHROME_MAX_FONT_SCALE } from '../libs/theme/typography';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';

const TONES = {
  urgent: { fill: 'danger', content: 'white' },
  soon: { fill: 'brandSurface', content: 'brandText' },
  soonOnBrandSurface: { fill: 'background', content: 'brandText' },
  neutral: { fill: 'background', content: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

type Tone = keyof typeof TONES;

interface BadgeProps {
  text: string;
  spokenText?: string;
  tone?: Tone;
}

export function Badge({
  text,
  spokenText = text,
  tone = 'neutral',
}: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={spokenText}
      style={[styles.badge, { backgroundColor: colors[fill] }]}
    >
      <AppText
        size="label"
        font="bold"
        color={content}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

function describeExpiry(t: TFunction, daysUntilExpiry: number): string {
  return daysUntilExpiry === 0
    ? t('badge.expiresToday')
    : t('badge.expiresIn', { count: daysUntilExpiry });
}

interface ExpiryBadgeProps {
  daysUntilExpiry: number;
  isOnBrandSurface?: boolean;
}

function getTone({
  daysUntilExpiry,
  isOnBrandSurface,
}: ExpiryBadgeProps): Tone {
  if (daysUntilExpiry <= URGENT_DAYS) {
    return 'urgent';
  }
  if (daysUntilExpiry <= EXPIRING_SOON_DAYS) {
    return isOnBrandSurface ? 'soonOnBrandSurface' : 'soon';
  }
  return 'neutral';
}

export function ExpiryBadge(props: ExpiryBadgeProps) {
  const { t } = useTranslation();
  const { daysUntilExpiry } = props;
  if (daysUntilExpiry < 0) {
    return <Badge text={t('badge.expired')} />;
  }
  return (
    <Badge
      tone={getTone(props)}
      text={daysUntilExpiry === 0 ? t('badge.today') : `D-${daysUntilExpiry}`}
      spokenText={describeExpiry(t, daysUntilExpiry)}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.pill,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
