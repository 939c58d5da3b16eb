import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { SelectionMark } from '@/components/SelectionMark';
import { Icon, Pressable, sizes, spacing, Stack, Text } from '@/design-system';
import type { Checkpoint } from '@/domain/udl';

interface CheckpointRowProps {
  checkpoint: Checkpoint;
  /** Text below the title. */
  detail?: string;
  /** Makes the row a checkbox. Leave it out for a row that opens the checkpoint. */
  isSelected?: boolean;
  onPress: () => void;
}

export function CheckpointRow({
  checkpoint,
  detail,
  isSelected,
  onPress,
}: CheckpointRowProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={`${checkpoint.id} ${checkpoint.title}`}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.row, detail !== undefined && styles.detailedRow]}
    >
      <Stack grow gap="xs">
        <CheckpointLabel checkpoint={checkpoint} />
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Stack>
      {isSelected === undefined ? (
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  detailedRow: { gap: spacing.md, paddingBottom: spacing.md },
});
