import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Field, IconButton, Row, spacing, TextInput } from '@/design-system';
import { normalizeMaterials, type SegmentContent, type SegmentFormValues } from '@/domain/lesson';

interface MaterialsFieldProps {
  form: UseFormReturn<SegmentFormValues, unknown, SegmentContent>;
}

export function MaterialsField({ form }: MaterialsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field: materials, fieldState: materialsState } = useController({
    control: form.control,
    name: 'materials',
  });
  const {
    field: { ref: inputRef, value: pendingText, onChange: setPendingText },
    fieldState: pendingState,
  } = useController({ control: form.control, name: 'pendingMaterial' });
  const errorMessage = pendingState.error?.message ?? materialsState.error?.message;

  async function addPendingMaterial(): Promise<void> {
    if (!(await form.trigger('pendingMaterial'))) return;
    materials.onChange(normalizeMaterials([...materials.value, pendingText]));
    setPendingText('');
  }

  return (
    <Field label={t('planning.editor.materials')} errorMessage={errorMessage}>
      {materials.value.length > 0 && (
        <Row wrap style={styles.chips}>
          {materials.value.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={t('planning.editor.removeMaterial', { name })}
              trailingIcon={X}
              onPress={() => materials.onChange(materials.value.filter((other) => other !== name))}
            />
          ))}
        </Row>
      )}
      <Row gap="sm">
        <TextInput
          // An invalid submit focuses this input for an error of either value.
          ref={(input) => {
            inputRef(input);
            materials.ref(input);
          }}
          aria-label={t('planning.editor.materials')}
          placeholder={t('planning.editor.materialPlaceholder')}
          accessibilityHint={errorMessage}
          isInvalid={errorMessage !== undefined}
          value={pendingText}
          onChangeText={setPendingText}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => void addPendingMaterial()}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label={t('planning.editor.addMaterial')}
          onPress={() => void addPendingMaterial()}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  input: { flex: 1, minWidth: 0 },
});
