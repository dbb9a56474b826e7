import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../hooks/useRootNavigation';
import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

/** Shows a whole image at the given height and opens Fullscreen when tapped. */
export function ExpandableImage({
  imagePath,
  height,
}: {
  imagePath: string;
  height: number;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('detail.showImage')}
      onPress={() =>
        navigation.navigate('Fullscreen', { content: 'image', imagePath })
      }
      style={styles.target}
    >
      <StoredImage
        imagePath={imagePath}
        resizeMode="contain"
        style={{ height }}
      />
      <View style={styles.icon}>
        <Icon name="arrow-expand" size={20} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { alignSelf: 'stretch' },
    icon: {
      backgroundColor: colors.surface,
      borderRadius: RADII.field,
      bottom: 0,
      padding: 6,
      position: 'absolute',
      right: 0,
    },
  }),
);
