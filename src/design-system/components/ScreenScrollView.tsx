import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../tokens';
import { FooterHeightContext } from './FooterHeightContext';

interface ScreenScrollViewProps {
  children: ReactNode;
}

/** The space kept in view below a focused field, for its error message or suggestions. */
const FIELD_CLEARANCE = spacing.xxxl + spacing.lg;

/** A screen's scrolling content, with the gutters. It keeps a focused field above the keyboard. */
export function ScreenScrollView({ children }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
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
