import { StyleSheet } from 'react-native';

import type { ColorName } from '../libs/theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 26 }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
