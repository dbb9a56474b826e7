import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { RADII } from '../libs/theme/layout';
import { createStylesHook } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { LogoShape } from './Logo';

const ARTWORK_SIZE = 168;

interface Props {
  /** Without an icon, the ticket artwork is shown. */
  icon?: IconName;
  title: string;
  body: string;
  action?: ButtonProps;
}

function TicketArtwork() {
  return (
    <Svg
      aria-hidden
      width={ARTWORK_SIZE}
      height={ARTWORK_SIZE}
      viewBox="0 0 60 60"
    >
      <G transform="translate(6 17) rotate(-14) scale(0.9)">
        <LogoShape ticketColor="background" handsColor="background" />
      </G>
      <G transform="translate(15 18) rotate(6)">
        <LogoShape />
      </G>
    </Svg>
  );
}

export function EmptyState({ icon, title, body, action }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.circle}>
        {icon ? (
          <Icon name={icon} size={52} color="brandText" />
        ) : (
          <TicketArtwork />
        )}
      </View>
      <AppText role="heading" size="title" font="semibold" align="center">
        {title}
      </AppText>
      <AppText
        size="subhead"
        color="textSecondary"
        align="center"
        style={styles.body}
      >
        {body}
      </AppText>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      flexGrow: 1,
      justifyContent: 'center',
      paddingBottom: 72,
      paddingHorizontal: 36,
      paddingTop: 16,
    },
    circle: {
      alignItems: 'center',
      backgroundColor: colors.brandSurface,
      borderRadius: RADII.pill,
      justifyContent: 'center',
      marginBottom: 28,
      minHeight: 112,
      minWidth: 112,
    },
    body: { marginBottom: 24, marginTop: 8 },
  }),
);
