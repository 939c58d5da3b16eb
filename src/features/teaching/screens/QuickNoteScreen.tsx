import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen, FormTextField, useEditor } from '@/components/form';
import { Button } from '@/design-system';
import { createQuickNoteSchema } from '@/domain/run';
import { appendRatingNote } from '@/services/database/mutations/appendRatingNote';
import type { RouteProps } from '@/state/navigation';
import { useLessonMutation } from '@/state/useLessonMutation';
import { SegmentSummary } from '../components/SegmentSummary';
import { useSegmentOutcome } from '../hooks/useSegmentOutcome';

/** The note goes to the route's segment, even if the run moves on while the teacher types. */
export function QuickNoteScreen({ route }: RouteProps<'QuickNote'>): ReactElement {
  const { lessonId, segmentId } = route.params;
  const { t } = useTranslation();
  const { segment, rating } = useSegmentOutcome(lessonId, segmentId);
  const { mutateAsync } = useLessonMutation(appendRatingNote);
  const editor = useEditor({
    schema: createQuickNoteSchema(rating?.note ?? ''),
    defaultValues: { text: '' },
  });

  function handleSave(): void {
    editor.save(({ text }) => mutateAsync({ lessonId, segmentId, text }));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('teaching.note.title')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <SegmentSummary segment={segment} detail={t('teaching.note.destination')} />
      <FormTextField
        control={editor.form.control}
        name="text"
        label={t('teaching.note.label')}
        multiline
        autoFocus
      />
    </EditorScreen>
  );
}
