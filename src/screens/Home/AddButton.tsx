import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';

export function AddButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('home.add')}
      onPress={onPress}
      style={useStyles().button}
    >
      <Icon name="plus" size={32} color="onBrand" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      alignSelf: 'flex-end',
      backgroundColor: colors.brand,
      borderRadius: RADII.pill,
      boxShadow: `0 6px 16px ${colors.brandShadow}`,
      height: 60,
      marginBottom: 4,
      width: 60,
    },
  }),
);
