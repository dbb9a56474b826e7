import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { PageIntro } from '../../components/PageIntro';
import { Snackbar } from '../../components/Snackbar';
import { HEADER_HEIGHT, RADII } from '../../libs/theme/layout';
import { CHROME_MAX_FONT_SCALE } from '../../libs/theme/typography';
import { createStylesHook } from '../../libs/theme/useTheme';
import { SignInButtons } from './SignInButtons';
import { WelcomeArtwork } from './WelcomeArtwork';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <View style={styles.brand}>
        <Logo width={34} ticketColor="onBrand" handsColor="brand" />
        <AppText
          size="ticketTitle"
          font="bold"
          color="onBrand"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {t('common.appName')}
        </AppText>
      </View>
      <View style={styles.artwork}>
        <WelcomeArtwork />
        <View style={styles.snackbar}>{isFocused && <Snackbar />}</View>
      </View>
      <ScrollView
        bounces={false}
        style={styles.sheet}
        contentContainerStyle={[
          styles.sheetContent,
          { paddingBottom: insets.bottom + 8 },
        ]}
      >
        <PageIntro title={t('welcome.title')}>{t('welcome.body')}</PageIntro>
        <SignInButtons />
        <AppText
          size="footnote"
          color="textSecondary"
          align="center"
          style={styles.privacy}
        >
          {t('welcome.privacy')}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { backgroundColor: colors.brand, flex: 1 },
    brand: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 8,
      minHeight: HEADER_HEIGHT,
      paddingHorizontal: 24,
    },
    artwork: { flex: 1 },
    snackbar: { bottom: 12, left: 24, position: 'absolute', right: 24 },
    sheet: {
      backgroundColor: colors.background,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      flexGrow: 0,
    },
    sheetContent: { gap: 12, padding: 24 },
    privacy: { marginTop: 4 },
  }),
);
