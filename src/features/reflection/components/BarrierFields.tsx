import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form';
import { IntentTile } from '@/components/IntentTile';
import { SelectField } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import type { BarrierContent } from '@/domain/reflection';
import { CheckpointField } from '@/features/guidelines';
import { StrategySuggestions } from './StrategySuggestions';

interface BarrierFieldsProps {
  form: UseFormReturn<BarrierContent>;
  segments: readonly Segment[];
  shouldFocusDescription: boolean;
}

const NO_SEGMENT_VALUE = 'none';

export function BarrierFields({
  form,
  segments,
  shouldFocusDescription,
}: BarrierFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const segmentOptions = [
    { value: NO_SEGMENT_VALUE, label: t('reflection.barriers.wholeLesson') },
    ...segments.map(({ id, title }, index) => ({
      value: id,
      label: t('reflection.barrierEditor.segmentOption', { position: index + 1, title }),
    })),
  ];
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label={t('reflection.barrierEditor.description')}
        placeholder={t('reflection.barrierEditor.descriptionPlaceholder')}
        autoFocus={shouldFocusDescription}
        multiline
      />
      <Controller
        control={control}
        name="segmentId"
        render={({ field }) => {
          const segment = segments.find(({ id }) => id === field.value);
          return (
            <SelectField
              label={t('reflection.barrierEditor.segment')}
              options={segmentOptions}
              value={field.value ?? NO_SEGMENT_VALUE}
              onChange={(value) => field.onChange(value === NO_SEGMENT_VALUE ? null : value)}
              leading={segment && <IntentTile intent={segment.intent} size={32} />}
            />
          );
        }}
      />
      <FormTextField
        control={control}
        name="learnersAffected"
        label={t('reflection.barrierEditor.learners')}
        hint={t('reflection.barrierEditor.learnersHint')}
        hintIcon={Users}
        placeholder={t('reflection.barrierEditor.learnersPlaceholder')}
        onNext={() => form.setFocus('solution')}
      />
      <Controller
        control={control}
        name="checkpointIds"
        render={({ field }) => (
          <CheckpointField checkpointIds={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="solution"
        label={t('reflection.barrierEditor.solution')}
        placeholder={t('reflection.barrierEditor.solutionPlaceholder')}
        multiline
      />
      <StrategySuggestions form={form} />
    </>
  );
}
