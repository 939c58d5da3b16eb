import type { ReactElement } from 'react';

export function StartLessonButton(_props: {
  lessonId: string;
  isCompact?: boolean;
}): ReactElement | null {
  return null;
}
