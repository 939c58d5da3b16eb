import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import type { ColorRole } from '../tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2.2} />
    </View>
  );
}
