import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import {
  Button,
  Card,
  Field,
  Hint,
  IconButton,
  radii,
  Row,
  Sheet,
  spacing,
  Stack,
} from '@/design-system';
import { type Checkpoint, getCheckpoints } from '@/domain/udl';
import { CheckpointBrowser } from './CheckpointBrowser';
import { GuidelinesAttribution } from './GuidelinesAttribution';

interface CheckpointFieldProps {
  checkpointIds: readonly string[];
  onChange: (checkpointIds: string[]) => void;
}

/** Lists the linked checkpoints, and opens the Guidelines as a multi-select picker. */
export function CheckpointField({ checkpointIds, onChange }: CheckpointFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleCheckpoint({ id }: Checkpoint): void {
    const otherIds = checkpointIds.filter((checkpointId) => checkpointId !== id);
    onChange(checkpointIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  return (
    <Field label={t('guidelines.field.label')}>
      <Card style={styles.card}>
        {getCheckpoints(checkpointIds).map((checkpoint) => (
          <Row key={checkpoint.id} style={styles.row}>
            <Stack grow accessible style={styles.label}>
              <CheckpointLabel checkpoint={checkpoint} />
            </Stack>
            <IconButton
              icon={X}
              label={t('guidelines.field.unlink', { id: checkpoint.id, title: checkpoint.title })}
              variant="plain"
              onPress={() => toggleCheckpoint(checkpoint)}
            />
          </Row>
        ))}
        <Button
          label={t('guidelines.field.link')}
          icon={Plus}
          variant="text"
          isCompact
          onPress={openPicker}
          style={styles.linkButton}
        />
      </Card>
      {isPickerOpen && (
        <Sheet
          title={t('guidelines.field.link')}
          isFullHeight
          onClose={closePicker}
          footer={
            <Stack gap="sm">
              {checkpointIds.length > 0 && (
                <Hint
                  text={t('guidelines.field.selectedIds', { ids: checkpointIds.join(', ') })}
                  isCentered
                />
              )}
              <Button label={t('common.done')} onPress={closePicker} />
            </Stack>
          }
        >
          <CheckpointBrowser selectedIds={checkpointIds} onPressCheckpoint={toggleCheckpoint} />
          <GuidelinesAttribution />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs, borderRadius: radii.input },
  row: { paddingLeft: spacing.md },
  label: { paddingVertical: spacing.xs },
  linkButton: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});
