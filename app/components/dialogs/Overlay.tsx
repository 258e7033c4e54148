import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {fixedColors} from '../../helpers/theme';
import {ToastOutlet} from './ToastProvider';

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: fixedColors.scrim},
});

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Positions the children on the backdrop. */
  style: StyleProp<ViewStyle>;
}

/** A modal backdrop that closes on a tap outside its children and on Android's back button. */
export const Overlay = ({
  label,
  onClose,
  style,
  children,
}: PropsWithChildren<OverlayProps>) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={label}
    onRequestClose={onClose}>
    {/* A modal is a separate window, with its own gesture root and toast outlet. */}
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
        <ToastOutlet />
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  </Modal>
);
