import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../tokens';

interface ScreenScrollViewProps {
  children: ReactNode;
}

/** The space kept between a focused field and the keyboard, for a `ScreenFooter` and an error. */
const KEYBOARD_CLEARANCE = sizes.button + spacing.xxxl + spacing.lg;

/** A screen's scrolling content, with the gutters. It keeps a focused field above the keyboard. */
export function ScreenScrollView({ children }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
