import type { ReactElement } from 'react';
import { LessonDocumentLoader } from '@/components/LessonDocumentLoader';
import type { RouteProps } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { TemplatePicker } from '../components/TemplatePicker';

interface StoredLessonPickerProps {
  lessonId: string;
}

function StoredLessonPicker({ lessonId }: StoredLessonPickerProps): ReactElement {
  const target = useLessonDocument(lessonId, ({ lesson, segments }) => ({
    destination: { lessonId },
    targetMinutes: lesson.targetMinutes,
    storedSegmentCount: segments.length,
  }));
  return <TemplatePicker target={target} />;
}

export function TemplatesScreen({ route }: RouteProps<'Templates'>): ReactElement {
  const { destination } = route.params;
  if ('details' in destination) {
    const { targetMinutes } = destination.details;
    return <TemplatePicker target={{ destination, targetMinutes, storedSegmentCount: 0 }} />;
  }
  return (
    <LessonDocumentLoader lessonId={destination.lessonId} isModal>
      <StoredLessonPicker lessonId={destination.lessonId} />
    </LessonDocumentLoader>
  );
}
