import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, type PressableProps, Row, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Makes the chip a radio button. Leave it out for a chip that performs an action. */
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  trailingIcon,
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'textPrimary';
  const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <Row gap="xs" justify="center" style={[styles.chip, { backgroundColor }]}>
        <Text variant="caption" weight="bold" color={foreground} numberOfLines={2}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={foreground} />}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.card,
  },
});
