import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, so that the sheet keeps its size while its content changes. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, visible while it is mounted. See `Overlay` before opening a second modal. */
export function Sheet({
  title,
  onClose,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomStyle = { paddingBottom: insets.bottom + spacing.gutter };
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.background },
        ]}
      >
        <Row gap="md" style={styles.header}>
          <Stack grow>
            <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </Stack>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[styles.content, footer === undefined && bottomStyle]}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={[styles.content, bottomStyle]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.featureCard,
    borderTopRightRadius: radii.featureCard,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
