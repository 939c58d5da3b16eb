import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, spacing } from '@/design-system';
import { getNameKey } from '@/domain/text';
import type { LessonNameField } from '@/services/database/queries/listLessonNames';
import { useLessonNames } from '@/state/useLessonNames';
import type { LessonEditor } from '../hooks/useLessonEditor';

interface NameSuggestionsProps {
  form: LessonEditor['form'];
  field: LessonNameField;
}

const MAX_SUGGESTION_COUNT = 12;

/** Earlier classes or subjects that contain what has been typed. */
export function NameSuggestions({ form, field }: NameSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useWatch({ control: form.control, name: field });
  const textKey = getNameKey(text);
  const suggestions = useLessonNames(field)
    .filter(({ key, name }) => key.includes(textKey) && name !== text)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.sm }}
    >
      {suggestions.map(({ key, name }) => (
        <Chip
          key={key}
          label={name}
          aria-label={t('lessons.form.useSuggestion', { name })}
          onPress={() => form.setValue(field, name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ScrollView>
  );
}
