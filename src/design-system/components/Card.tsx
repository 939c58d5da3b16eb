import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from '../primitives';
import { useTheme } from '../theme';
import { type ColorRole, radii, spacing } from '../tokens';

interface CardProps extends StackProps {
  /** Only a `surface` card has a shadow. */
  background?: ColorRole;
}

export function Card({ background = 'surface', style, ...stackProps }: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <Stack
      style={[
        styles.card,
        { backgroundColor: colors[background] },
        background === 'surface' && { boxShadow: shadows.card },
        style,
      ]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
});
