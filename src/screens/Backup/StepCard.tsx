import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { RADII } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';

interface Props {
  stepNumber: number;
  title: string;
  body: string;
  action: ButtonProps;
}

export function StepCard({ stepNumber, title, body, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.stepNumber}>
          <AppText
            size="subhead"
            font="bold"
            color="onBrand"
            allowFontScaling={false}
          >
            {stepNumber}
          </AppText>
        </View>
        <AppText
          role="heading"
          size="body"
          font="semibold"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText size="subhead" color="textSecondary">
        {body}
      </AppText>
      <Button {...action} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: RADII.card,
      gap: 12,
      padding: 16,
    },
    titleRow: { alignItems: 'center', flexDirection: 'row', gap: 10 },
    stepNumber: {
      alignItems: 'center',
      backgroundColor: colors.brand,
      borderRadius: RADII.pill,
      height: 28,
      justifyContent: 'center',
      width: 28,
    },
    title: { flex: 1 },
  }),
);
