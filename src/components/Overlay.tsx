import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  /** The accessible name of the modal. */
  label: string;
  children: ReactNode;
  /** Called for Android's Back action. */
  onClose(): void;
}

/**
 * Presents a DialogCard or a Sheet. To show one after another, change the
 * children of one Overlay: iOS cannot present a modal while another dismisses.
 */
export function Overlay({ label, children, onClose }: Props) {
  // A share or a notification tap can cover the screen that owns this overlay.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType="fade"
      visible={isFocused}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
