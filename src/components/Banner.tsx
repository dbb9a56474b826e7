import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ColorName } from '../libs/theme/colors';
import { RADII } from '../libs/theme/layout';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

/** The action wraps below the text when less than this remains beside it. */
const MIN_TEXT_WIDTH = 120;

const TONES = {
  neutral: { fill: 'surface', accent: 'brandText' },
  notice: { fill: 'brandSurface', accent: 'brandText' },
  error: { fill: 'dangerSurface', accent: 'dangerText' },
} satisfies Record<string, Record<string, ColorName>>;

export interface BannerProps {
  tone: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  body?: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  tone,
  icon = 'alert-circle-outline',
  title,
  body,
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { fill, accent } = TONES[tone];
  useAnnouncement(
    tone === 'neutral' ? undefined : [title, body].filter(Boolean).join('. '),
  );

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={accent} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title && (
            <AppText size="subhead" font="semibold">
              {title}
            </AppText>
          )}
          {body && (
            <AppText size="footnote" color="textSecondary">
              {body}
            </AppText>
          )}
        </View>
        {action && <TextButton {...action} color={accent} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            size={20}
            color="textSecondary"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.field,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  content: {
    alignItems: 'center',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingVertical: 8,
  },
  dismiss: { marginHorizontal: -10 },
});
