import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { SetFooterHeightContext } from './FooterHeightContext';

interface ScreenFooterProps {
  children: ReactNode;
}

/** A screen's main actions, above the home indicator or the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const setFooterHeight = use(SetFooterHeightContext);
  useEffect(() => () => setFooterHeight?.(0), [setFooterHeight]);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight?.(nativeEvent.layout.height - insets.bottom)}
      style={[
        styles.footer,
        { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
