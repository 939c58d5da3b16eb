import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, Row, spacing, Text, useTheme } from '@/design-system';
import type { Checkpoint } from '@/domain/udl';
import { PRINCIPLE_COLORS } from './principleColors';

interface CheckpointLabelProps {
  checkpoint: Checkpoint;
}

/** A checkpoint's id, in its principle's colour, and its title. */
export function CheckpointLabel({ checkpoint }: CheckpointLabelProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[PRINCIPLE_COLORS[checkpoint.principle]];
  return (
    <Row gap="sm" align="flex-start">
      <View style={[styles.idBadge, { backgroundColor }]}>
        <Text variant="badge" weight="heavy" color="onPrimary">
          {checkpoint.id}
        </Text>
      </View>
      <Text variant="caption" weight="bold" style={styles.title}>
        {checkpoint.title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  idBadge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.round },
  title: { flex: 1, paddingTop: 1 },
});
