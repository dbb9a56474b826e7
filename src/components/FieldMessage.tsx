import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface Props {
  text: string;
  isError?: boolean;
}

export function FieldMessage({ text, isError = false }: Props) {
  useAnnouncement(isError ? text : undefined);
  return (
    <AppText
      role={isError ? 'alert' : undefined}
      size="footnote"
      color={isError ? 'dangerText' : 'brandText'}
      style={styles.message}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 6, paddingHorizontal: 2 },
});
