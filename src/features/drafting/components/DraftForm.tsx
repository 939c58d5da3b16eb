import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMinutesField, FormTextField } from '@/components/form';
import {
  Button,
  ErrorNotice,
  Hint,
  PageTitle,
  ScreenFooter,
  ScreenScrollView,
  Stack,
  Text,
} from '@/design-system';
import { DRAFT_MINUTES_RANGE, type DraftFormValues, type DraftInputs } from '@/domain/ai/draftForm';
import type { LessonDetails } from '@/domain/lesson';

interface DraftFormProps {
  control: Control<DraftFormValues, unknown, DraftInputs>;
  details: LessonDetails;
  hasGenerationFailed: boolean;
  onSubmit: () => void;
}

export function DraftForm({
  control,
  details,
  hasGenerationFailed,
  onSubmit,
}: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <Stack gap="xs">
          <PageTitle overline={details.title} title={t('drafting.form.title')} />
          <Text color="textSecondary">{t('drafting.form.introduction')}</Text>
        </Stack>
        <FormTextField
          control={control}
          name="learningIntentions"
          label={t('lessons.form.learningIntentions')}
          placeholder={t('lessons.form.learningIntentionsPlaceholder')}
          autoFocus={details.learningIntentions === '' && !hasGenerationFailed}
          multiline
        />
        <FormMinutesField
          control={control}
          name="targetMinutes"
          label={t('lessons.form.targetMinutes')}
          hint={t('drafting.form.targetHint', { ...DRAFT_MINUTES_RANGE })}
          range={DRAFT_MINUTES_RANGE}
          stepMinutes={5}
          presetMinutes={[45, 60, 90]}
        />
        <Hint text={t('drafting.form.privacy')} />
      </ScreenScrollView>
      <ScreenFooter>
        {hasGenerationFailed && <ErrorNotice message={t('drafting.failed')} />}
        <Button label={t('lessons.form.generate')} icon={Sparkles} onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}
