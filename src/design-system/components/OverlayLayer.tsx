import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { durationsMs, spacing } from '../tokens';

export interface OverlayLayerProps {
  position: 'center' | 'flex-end';
  /** Called on a backdrop press, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const FADE_IN = css.keyframes({ from: { opacity: 0 } });
const SLIDE_IN = css.keyframes({ from: { transform: [{ translateY: spacing.xxl }] } });

/** A backdrop, with content that stays clear of the status bar and the keyboard. */
export function OverlayLayer({ position, onClose, children }: OverlayLayerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const animationDuration = useReducedMotion() ? 0 : durationsMs.standard;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { animationName: FADE_IN, animationDuration }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.container,
            styles.content,
            { justifyContent: position, paddingTop: insets.top + spacing.lg },
            { animationName: SLIDE_IN, animationDuration, animationTimingFunction: 'ease-out' },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  content: { alignItems: 'center' },
});
