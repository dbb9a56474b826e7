import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function PageIntro({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" size="largeTitle" font="bold">
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 10, paddingBottom: 12, paddingTop: 6 },
});
