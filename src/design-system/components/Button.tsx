import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, Pressable, type PressableProps, Text } from '../primitives';
import { useTheme } from '../theme';
import { type ColorRole, radii, sizes, spacing } from '../tokens';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerContainer', foreground: 'dangerText' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant="item"
        color={foreground}
        align="center"
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  compactLabel: { fontSize: 15, lineHeight: 20 },
});
