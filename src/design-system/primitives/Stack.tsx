import type { ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type SpacingToken } from '../tokens';

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Fills the parent's remaining space. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays out its children vertically. */
export function Stack({
  gap,
  align,
  justify,
  grow,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, style]} {...viewProps} />;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ align = 'center', wrap, style, ...stackProps }: RowProps): ReactElement {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
