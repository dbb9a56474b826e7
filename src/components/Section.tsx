import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      size="subhead"
      font="semibold"
      color="textSecondary"
    >
      {title}
    </AppText>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
