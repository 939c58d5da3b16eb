import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { spacing } from '../tokens';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called on a backdrop press, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal behind `Dialog` and `Sheet`, visible while it is mounted. iOS cannot present a modal
 * while a sibling is open or closing: render a second one inside the first, or change the first's
 * content.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.container,
            styles.content,
            { justifyContent: position, paddingTop: insets.top + spacing.lg },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  content: { alignItems: 'center' },
});
