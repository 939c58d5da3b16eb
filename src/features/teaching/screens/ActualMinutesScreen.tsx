import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen, FormMinutesField, useEditor } from '@/components/form';
import { Button } from '@/design-system';
import { ACTUAL_MINUTES_RANGE, actualMinutesFormSchema } from '@/domain/run';
import { roundToMinutes } from '@/domain/time';
import { correctActualMinutes } from '@/services/database/mutations/runMutations';
import { formatMinutes } from '@/services/i18n/formatters';
import type { RouteProps } from '@/state/navigation';
import { useLessonMutation } from '@/state/useLessonMutation';
import { SegmentSummary } from '../components/SegmentSummary';
import { useSegmentOutcome } from '../hooks/useSegmentOutcome';

export function ActualMinutesScreen({ route }: RouteProps<'ActualMinutes'>): ReactElement {
  const { lessonId, segmentId } = route.params;
  const { t } = useTranslation();
  const { segment, timing } = useSegmentOutcome(lessonId, segmentId);
  const { plannedMinutes } = timing ?? segment;
  const { mutateAsync } = useLessonMutation(correctActualMinutes);
  const editor = useEditor({
    schema: actualMinutesFormSchema,
    defaultValues: { actualMinutes: timing ? String(roundToMinutes(timing.actualSeconds)) : '' },
  });

  function handleSave(): void {
    editor.save(({ actualMinutes }) => mutateAsync({ lessonId, segmentId, actualMinutes }));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('teaching.actual.editorTitle')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <SegmentSummary
        segment={segment}
        detail={t('teaching.actual.planned', { minutes: formatMinutes(plannedMinutes) })}
      />
      <FormMinutesField
        control={editor.form.control}
        name="actualMinutes"
        label={t('teaching.actual.title')}
        range={ACTUAL_MINUTES_RANGE}
        stepMinutes={1}
        presetMinutes={[]}
      />
    </EditorScreen>
  );
}
