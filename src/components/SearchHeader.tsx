import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
} from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppTextInput } from './AppTextInput';
import { Header, HeaderIcons } from './Header';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  canSearch: boolean;
  /** null while the search field is closed. */
  query: string | null;
  onChangeQuery(query: string | null): void;
}

export function SearchHeader({
  title,
  canSearch,
  query,
  onChangeQuery,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (query === null) {
    const searchButton = (
      <HeaderIcons>
        <IconButton
          icon="magnify"
          label={t('search.open')}
          onPress={() => onChangeQuery('')}
        />
      </HeaderIcons>
    );
    return (
      <Header
        title={title}
        left={<Logo width={30} />}
        right={canSearch && searchButton}
      />
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.field}>
        <Icon name="magnify" />
        <AppTextInput
          autoFocus
          role="searchbox"
          aria-label={t('search.open')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            size={22}
            color="textSecondary"
            label={t('search.clear')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
      <TextButton
        color="text"
        label={t('common.cancel')}
        onPress={() => onChangeQuery(null)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 12,
      minHeight: HEADER_HEIGHT,
      paddingHorizontal: SCREEN_MARGIN,
    },
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.text,
      borderRadius: RADII.field,
      borderWidth: 1,
      flex: 1,
      flexDirection: 'row',
      paddingLeft: 12,
    },
    input: { flex: 1, marginLeft: 8, minHeight: MIN_TOUCH_SIZE, minWidth: 0 },
  }),
);
