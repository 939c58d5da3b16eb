import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, spacing } from '../tokens';
import { type Tone, TONES } from './tones';

export type BadgeTone = Tone;

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: BadgeTone;
  /** A category tint, used in place of the tone's colours. */
  tint?: string;
}

/** A static label. In a `Stack`, wrap it in a `Row` so that it does not stretch. */
export function Badge({ label, icon, tone = 'neutral', tint }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const foreground = tint ? 'onAccent' : TONES[tone].foreground;
  const backgroundColor = tint ?? colors[TONES[tone].background];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
