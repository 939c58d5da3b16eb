import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMinutesField, FormTextField } from '@/components/form';
import { Stack } from '@/design-system';
import { TARGET_MINUTES_RANGE } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';
import type { LessonEditor } from '../hooks/useLessonEditor';
import { NameSuggestions } from './NameSuggestions';

interface LessonFieldsProps {
  form: LessonEditor['form'];
  autoFocusField?: 'title' | 'className';
}

export function LessonFields({ form, autoFocusField }: LessonFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('lessons.form.title')}
        placeholder={t('lessons.form.titlePlaceholder')}
        autoFocus={autoFocusField === 'title'}
        onNext={() => form.setFocus('className')}
      />
      <Stack gap="xs">
        <FormTextField
          control={control}
          name="className"
          label={t('lessons.form.className')}
          hint={t('lessons.form.optional')}
          autoCorrect={false}
          autoFocus={autoFocusField === 'className'}
          onNext={() => form.setFocus('subject')}
        />
        <NameSuggestions form={form} field="className" />
      </Stack>
      <Stack gap="xs">
        <FormTextField
          control={control}
          name="subject"
          label={t('lessons.form.subject')}
          hint={t('lessons.form.optional')}
          onNext={() => form.setFocus('learningIntentions')}
        />
        <NameSuggestions form={form} field="subject" />
      </Stack>
      <FormTextField
        control={control}
        name="learningIntentions"
        label={t('lessons.form.learningIntentions')}
        placeholder={t('lessons.form.learningIntentionsPlaceholder')}
        multiline
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DatePicker
            label={t('lessons.form.date')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormMinutesField
        control={control}
        name="targetMinutes"
        label={t('lessons.form.targetMinutes')}
        range={TARGET_MINUTES_RANGE}
        stepMinutes={5}
        presetMinutes={[45, 60, 90]}
      />
    </>
  );
}
