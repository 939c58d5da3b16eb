import type { ReactElement } from 'react';
import { PlanTotalBar } from '@/components/PlanTotalBar';
import { getTotalPlannedMinutes } from '@/domain/lesson';
import { useLessonDocument } from '@/state/useLessonDocument';

interface PlanTotalProps {
  lessonId: string;
}

export function PlanTotal({ lessonId }: PlanTotalProps): ReactElement {
  const minutes = useLessonDocument(lessonId, ({ lesson, segments }) => ({
    totalMinutes: getTotalPlannedMinutes(segments),
    targetMinutes: lesson.targetMinutes,
  }));
  return <PlanTotalBar {...minutes} />;
}
