import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, type PressableProps } from '../primitives';
import { useTheme } from '../theme';
import { type ColorRole, radii, sizes } from '../tokens';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'textPrimary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'surface', foreground: 'dangerText' },
  plain: { background: null, foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: number;
}

const ICON_SIZE_RATIO = 0.48;

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.touchTarget,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background], boxShadow: shadows.control },
        style,
      ]}
      {...pressableProps}
    >
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
