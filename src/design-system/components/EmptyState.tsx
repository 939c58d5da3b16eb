import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Text } from '../primitives';
import { useTheme } from '../theme';
import { radii, spacing } from '../tokens';
import { type Tone, TONES } from './tones';

interface EmptyStateProps {
  icon?: LucideIcon;
  /** The colours of `icon`. */
  tone?: Tone;
  /** A drawing, in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, no-results or error state. It centres itself in the space that its parent leaves. */
export function EmptyState({
  icon,
  tone = 'primary',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Stack gap="gutter" align="center" justify="center" style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} size={30} color={foreground} />
        </View>
      )}
      <Stack gap="sm" style={styles.column}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children !== undefined && (
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  column: { width: '100%', maxWidth: 360 },
  iconCircle: { padding: spacing.gutter, borderRadius: radii.round },
});
