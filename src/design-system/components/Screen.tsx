import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { sizes, spacing } from '../tokens';
import { FooterHeightContext, SetFooterHeightContext } from './FooterHeightContext';

export interface ScreenProps {
  /** Set it if the route has `presentation: 'modal'`, which iOS shows below the status bar. */
  isModal?: boolean;
  children: ReactNode;
}

/** The background, the top and side safe areas, and a centred column of limited width. */
export function Screen({ isModal = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = isModal && Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(topInset, spacing.md),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.column}>
        <SetFooterHeightContext value={setFooterHeight}>
          <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        </SetFooterHeightContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
});
