import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExpiryBadge } from '../../components/ExpiryBadge';
import { THUMBNAIL_SIZE } from '../../components/Thumbnail';
import { TicketCard, TicketSummary } from '../../components/TicketCard';
import { TINTS } from '../../libs/theme/colors';
import { RADII } from '../../libs/theme/layout';

/** The height of one rotated ticket and its spacing at a font scale of 1. */
const TICKET_SLOT_HEIGHT = 112;

const TICKETS = [
  {
    name: 'cake',
    icon: 'cake-variant',
    tint: TINTS.pink,
    daysUntilExpiry: 0,
    rotate: '-4deg',
  },
  {
    name: 'coffee',
    icon: 'coffee',
    tint: TINTS.mint,
    daysUntilExpiry: 3,
    rotate: '2deg',
  },
  {
    name: 'cinema',
    icon: 'popcorn',
    tint: TINTS.blue,
    daysUntilExpiry: 7,
    rotate: '-2deg',
  },
] as const;

/** Shows as many tickets as fit above the sign-in sheet. */
export function WelcomeArtwork() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const ticketCount = Math.floor(
    height / (TICKET_SLOT_HEIGHT * Math.max(fontScale, 1)),
  );

  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.artwork}
    >
      {TICKETS.slice(0, ticketCount).map(
        ({ name, icon, tint, daysUntilExpiry, rotate }) => (
          <View key={name} style={{ transform: [{ rotate }] }}>
            <TicketCard
              isOnBrand
              stub={<ExpiryBadge daysUntilExpiry={daysUntilExpiry} />}
            >
              <TicketSummary
                thumbnail={
                  <View
                    style={[
                      styles.thumbnail,
                      { backgroundColor: tint.background },
                    ]}
                  >
                    <MaterialDesignIcons
                      name={icon}
                      size={40}
                      color={tint.foreground}
                    />
                  </View>
                }
                place={t(`welcome.${name}.place`)}
                title={t(`welcome.${name}.title`)}
                caption={t(`welcome.${name}.expiry`)}
              />
            </TicketCard>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flex: 1,
    gap: 22,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: '7.5%',
  },
  thumbnail: {
    alignItems: 'center',
    borderRadius: RADII.field,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
  },
});
