import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Barcode } from '../../components/Barcode';
import { CouponCode } from '../../components/CouponCode';
import { ExpandableImage } from '../../components/ExpandableImage';
import { Perforation } from '../../components/Perforation';
import { Touchable } from '../../components/Touchable';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { RADII, SCREEN_MARGIN } from '../../libs/theme/layout';
import { createStylesHook } from '../../libs/theme/useTheme';
import type { Benefit } from '../../types/benefit.types';
import { CopyButton } from './CopyButton';
import { TicketHeader } from './TicketHeader';

const BODY_PADDING = 12;
const BARCODE_HEIGHT = 72;

interface Props {
  benefit: Benefit;
  /** When null, the image takes the barcode's position. */
  barcodePayload: string | null;
}

export function Ticket({ benefit, barcodePayload }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { code, imagePath } = benefit;

  return (
    <View style={styles.ticket}>
      <TicketHeader benefit={benefit} />
      <Perforation direction="horizontal" />
      <View style={styles.body}>
        {barcodePayload && (
          <Touchable
            aria-label={t('detail.showBarcode')}
            onPress={() =>
              navigation.navigate('Fullscreen', {
                content: 'barcode',
                payload: barcodePayload,
              })
            }
            style={styles.barcode}
          >
            <Barcode
              payload={barcodePayload}
              maxWidth={width - 2 * (SCREEN_MARGIN + BODY_PADDING)}
              height={BARCODE_HEIGHT}
            />
          </Touchable>
        )}
        {!barcodePayload && imagePath && (
          <ExpandableImage imagePath={imagePath} height={260} />
        )}
        {code && (
          <View style={styles.code}>
            <CouponCode
              code={code}
              color={benefit.status === 'active' ? 'text' : 'textSecondary'}
            />
            <CopyButton code={code} />
          </View>
        )}
        {!code && !imagePath && (
          <AppText
            size="subhead"
            color="textSecondary"
            align="center"
            style={styles.noCode}
          >
            {t('detail.noCode')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    ticket: {
      backgroundColor: colors.surface,
      borderRadius: RADII.ticket,
      overflow: 'hidden',
    },
    body: { gap: 12, padding: BODY_PADDING, paddingTop: 20 },
    barcode: {
      alignItems: 'center',
      backgroundColor: colors.white,
      borderRadius: RADII.field,
      paddingVertical: 14,
    },
    code: { alignItems: 'center', gap: 2 },
    noCode: { paddingBottom: 8 },
  }),
);
