import EyeOff from 'lucide-react-native/icons/eye-off';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMinutesField, FormTextField } from '@/components/form';
import { IntentTile } from '@/components/IntentTile';
import { SelectField } from '@/design-system';
import { INTENTS, type SegmentContent, type SegmentFormValues } from '@/domain/lesson';
import { SEGMENT_MINUTES_RANGE } from '@/domain/limits';
import { CheckpointField } from '@/features/guidelines';
import { MaterialsField } from './MaterialsField';

interface SegmentFieldsProps {
  form: UseFormReturn<SegmentFormValues, unknown, SegmentContent>;
  isNew: boolean;
  areMinutesLocked: boolean;
}

const INTENT_OPTIONS = ['none', ...INTENTS] as const;

export function SegmentFields({ form, isNew, areMinutesLocked }: SegmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('planning.editor.title')}
        autoFocus={isNew}
        onNext={() => form.setFocus(areMinutesLocked ? 'activity' : 'plannedMinutes')}
      />
      <FormMinutesField
        control={control}
        name="plannedMinutes"
        label={t('planning.editor.minutes')}
        hint={areMinutesLocked ? t('planning.editor.minutesLocked') : undefined}
        range={SEGMENT_MINUTES_RANGE}
        stepMinutes={1}
        presetMinutes={[5, 10, 15]}
        isLocked={areMinutesLocked}
        onNext={() => form.setFocus('activity')}
      />
      <Controller
        control={control}
        name="intent"
        render={({ field }) => (
          <SelectField
            label={t('planning.editor.intent')}
            options={INTENT_OPTIONS.map((value) => ({ value, label: t(`common.intent.${value}`) }))}
            value={field.value ?? 'none'}
            onChange={(value) => field.onChange(value === 'none' ? null : value)}
            leading={<IntentTile intent={field.value} size={32} />}
          />
        )}
      />
      <FormTextField
        control={control}
        name="activity"
        label={t('planning.editor.activity')}
        hint={t('planning.editor.activityHint')}
        hintIcon={Monitor}
        placeholder={t('planning.editor.activityPlaceholder')}
        multiline
      />
      <MaterialsField form={form} />
      <Controller
        control={control}
        name="checkpointIds"
        render={({ field }) => (
          <CheckpointField checkpointIds={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="teacherNotes"
        label={t('planning.editor.teacherNotes')}
        hint={t('planning.editor.teacherNotesHint')}
        hintIcon={EyeOff}
        multiline
      />
    </>
  );
}
