import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../primitives';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';

interface FieldFrameProps {
  children: ReactNode;
}

/** The border and background of a text input, for a field whose value is picked. */
export function FieldFrame({ children }: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap="sm"
      style={[styles.frame, { borderColor: colors.inputBorder, backgroundColor: colors.surface }]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
