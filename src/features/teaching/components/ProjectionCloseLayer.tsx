import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Pressable, spacing, useTheme } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';

interface ProjectionCloseLayerProps {
  children: ReactNode;
}

const CLOSE_VISIBLE_MS = 6000;

/** Fills the display with `children`. A tap anywhere shows Close for a few seconds. */
export function ProjectionCloseLayer({ children }: ProjectionCloseLayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const [isCloseVisible, setIsCloseVisible] = useState(false);

  useEffect(() => {
    if (!isCloseVisible) return;
    const timeoutId = setTimeout(() => setIsCloseVisible(false), CLOSE_VISIBLE_MS);
    return () => clearTimeout(timeoutId);
  }, [isCloseVisible]);

  // The tap target is a sibling behind the content, so that a screen reader can read the content.
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background }]}
      onAccessibilityEscape={() => navigation.goBack()}
    >
      <Pressable
        aria-label={t('teaching.projection.revealClose')}
        onPress={() => setIsCloseVisible(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>{children}</View>
      {isCloseVisible && (
        <Button
          label={t('common.close')}
          icon={X}
          onPress={() => navigation.goBack()}
          style={[styles.close, { top: insets.top + spacing.md }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
  close: { position: 'absolute', alignSelf: 'center' },
});
