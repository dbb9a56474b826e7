import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../hooks/useRootNavigation';
import { HEADER_HEIGHT, SCREEN_MARGIN } from '../libs/theme/layout';
import { CHROME_MAX_FONT_SCALE } from '../libs/theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      {title && (
        <AppText
          role="heading"
          size="title"
          font="semibold"
          align="center"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

/** Aligns the glyphs of icon buttons, not their touch targets, with the screen margin. */
export function HeaderIcons({ children }: { children: ReactNode }) {
  return <View style={styles.icons}>{children}</View>;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <HeaderIcons>
      <IconButton
        icon="chevron-left"
        size={32}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
    </HeaderIcons>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
  side: { flex: 1, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  title: { maxWidth: '72%' },
  icons: { flexDirection: 'row', marginHorizontal: -12 },
});
