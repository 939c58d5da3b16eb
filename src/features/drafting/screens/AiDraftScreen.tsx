import type { ReactElement } from 'react';
import { LessonDocumentLoader } from '@/components/LessonDocumentLoader';
import { getLessonDetails } from '@/domain/lesson';
import type { RouteProps } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { DraftFlow } from '../components/DraftFlow';

interface StoredLessonDraftFlowProps {
  lessonId: string;
}

function StoredLessonDraftFlow({ lessonId }: StoredLessonDraftFlowProps): ReactElement {
  const storedLesson = useLessonDocument(lessonId, ({ lesson, segments }) => ({
    details: getLessonDetails(lesson),
    storedSegmentCount: segments.length,
  }));
  return <DraftFlow destination={{ lessonId }} {...storedLesson} />;
}

export function AiDraftScreen({ route }: RouteProps<'AiDraft'>): ReactElement {
  const { destination } = route.params;
  if ('details' in destination) {
    return (
      <DraftFlow destination={destination} details={destination.details} storedSegmentCount={0} />
    );
  }
  return (
    <LessonDocumentLoader lessonId={destination.lessonId} isModal>
      <StoredLessonDraftFlow lessonId={destination.lessonId} />
    </LessonDocumentLoader>
  );
}
