import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import type { ColorName } from '../../libs/theme/colors';
import { RADII } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';

interface Props {
  title: string;
  text: string;
  color: ColorName;
}

export function TextSection({ title, text, color }: Props) {
  return (
    <Section title={title}>
      <View style={useStyles().card}>
        <AppText selectable size="subhead" color={color}>
          {text.trim()}
        </AppText>
      </View>
    </Section>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: RADII.field,
      marginTop: 4,
      padding: 14,
    },
  }),
);
