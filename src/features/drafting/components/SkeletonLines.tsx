import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, Stack, useTheme } from '@/design-system';

/** Stands in for two lines of text that the model has not written yet. */
export function SkeletonLines(): ReactElement {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.surfaceMuted }];
  return (
    <Stack aria-hidden gap="sm" style={styles.container}>
      <View style={[lineStyle, styles.firstLine]} />
      <View style={[lineStyle, styles.lastLine]} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  line: { height: 11, borderRadius: radii.round },
  firstLine: { width: '92%' },
  lastLine: { width: '60%' },
});
