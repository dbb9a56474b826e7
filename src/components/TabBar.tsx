import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE } from '../libs/theme/typography';
import { createStylesHook } from '../libs/theme/useTheme';
import type { TabParamList } from '../types/navigation.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TAB_ICONS = {
  Home: 'ticket-confirmation',
  Archive: 'archive',
  Settings: 'cog',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              color={color}
            />
            <AppText
              size="caption"
              font="bold"
              color={color}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
    },
    tab: {
      alignItems: 'center',
      flex: 1,
      gap: 2,
      paddingBottom: 4,
      paddingTop: 8,
    },
    label: { fontSize: 11, letterSpacing: 0.2, textTransform: 'uppercase' },
  }),
);
