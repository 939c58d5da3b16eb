import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen, useEditor } from '@/components/form';
import { Button } from '@/design-system';
import { createSegmentContent, getSegmentFormValues, segmentFormSchema } from '@/domain/lesson';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import {
  addSegments,
  duplicateSegment,
  updateSegment,
} from '@/services/database/mutations/segmentMutations';
import type { RouteProps } from '@/state/navigation';
import { useIsLessonRunning } from '@/state/runStore';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';
import { DeleteSegmentButton } from '../components/DeleteSegmentButton';
import { SegmentFields } from '../components/SegmentFields';

const NEW_SEGMENT = createSegmentContent({ title: '', plannedMinutes: 10 });

export function SegmentEditorScreen({ route }: RouteProps<'SegmentEditor'>): ReactElement {
  const { lessonId, segmentId } = route.params;
  const { t } = useTranslation();
  const segments = useLessonDocument(lessonId, (document) => document.segments);
  // Kept from the first render, so that the screen does not change while it closes after a delete.
  const [segment] = useState(() => segments.find(({ id }) => id === segmentId));
  const isLocked = useIsLessonRunning(lessonId);
  const addition = useLessonMutation(addSegments);
  const update = useLessonMutation(updateSegment);
  const duplication = useLessonMutation(duplicateSegment);
  const editor = useEditor({
    schema: segmentFormSchema,
    defaultValues: getSegmentFormValues(segment ?? NEW_SEGMENT),
  });

  function handleSave(): void {
    editor.save((content) =>
      segment
        ? update.mutateAsync({ lessonId, segmentId: segment.id, content })
        : addition.mutateAsync({ lessonId, segments: [content], mode: 'append' }),
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(segment ? 'planning.editor.editTitle' : 'planning.editor.addTitle')}
      headerAction={
        segment && !isLocked && <DeleteSegmentButton segment={segment} onDeleted={editor.close} />
      }
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <SegmentFields form={editor.form} isNew={!segment} areMinutesLocked={isLocked} />
      {segment && !isLocked && segments.length < MAX_SEGMENT_COUNT && (
        <Button
          label={t('planning.editor.duplicate')}
          icon={CopyPlus}
          variant="secondary"
          isCompact
          onPress={() =>
            editor.save((content) =>
              duplication.mutateAsync({ lessonId, segmentId: segment.id, content }),
            )
          }
        />
      )}
    </EditorScreen>
  );
}
