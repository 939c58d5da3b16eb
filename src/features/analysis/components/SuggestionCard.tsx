import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { Card, radii, spacing, Text } from '@/design-system';
import type { Finding } from '@/domain/ai/analysis';
import { findCheckpoint } from '@/domain/udl';

interface SuggestionCardProps {
  suggestion: Finding['suggestions'][number];
}

export function SuggestionCard({ suggestion }: SuggestionCardProps): ReactElement {
  const checkpoint = findCheckpoint(suggestion.checkpointId);
  return (
    <Card background="background" gap="xs" style={styles.card}>
      {checkpoint && <CheckpointLabel checkpoint={checkpoint} />}
      <Text variant="caption" color="textSecondary">
        {suggestion.strategy}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.input },
});
