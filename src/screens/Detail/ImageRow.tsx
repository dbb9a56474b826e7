import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { StoredImage } from '../../components/StoredImage';
import { Touchable } from '../../components/Touchable';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export function ImageRow({ imagePath }: { imagePath: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`${t('detail.image')}, ${t('detail.imageHint')}`}
      onPress={() =>
        navigation.navigate('Fullscreen', { content: 'image', imagePath })
      }
      style={styles.row}
    >
      <StoredImage imagePath={imagePath} style={styles.image} />
      <View style={styles.text}>
        <AppText font="semibold">{t('detail.image')}</AppText>
        <AppText size="footnote" color="textSecondary">
          {t('detail.imageHint')}
        </AppText>
      </View>
      <Icon name="arrow-expand" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  image: { borderRadius: 10, height: 84, width: 64 },
  text: { flex: 1 },
});
