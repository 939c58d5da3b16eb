import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ProgressBar, Row, Stack, Text, useAnnouncement, useTheme } from '@/design-system';

interface ModelProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The progress of the model's work. The screen stays awake while it is mounted. */
export function ModelProgress({ label, fraction }: ModelProgressProps): ReactElement {
  const { colors } = useTheme();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(label);
  return (
    <Stack gap="sm">
      <ProgressBar label={label} fraction={fraction} />
      <Row gap="sm" justify="space-between">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <ActivityIndicator aria-hidden size="small" color={colors.primary} />
      </Row>
    </Stack>
  );
}
