import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../primitives';
import { sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, labelKey: 'common.back' },
  close: { icon: X, labelKey: 'common.close' },
  minimize: { icon: ChevronDown, labelKey: 'common.back' },
} as const;

interface TopBarProps {
  exitKind?: keyof typeof EXIT_BUTTONS;
  onExit: () => void;
  title?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TopBar({ exitKind = 'back', onExit, title, children }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { icon, labelKey } = EXIT_BUTTONS[exitKind];
  return (
    <Row gap="sm" style={styles.bar}>
      <IconButton icon={icon} label={t(labelKey)} onPress={onExit} />
      <Stack grow>
        {title !== undefined && (
          <Text
            variant="item"
            role="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </Stack>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});
