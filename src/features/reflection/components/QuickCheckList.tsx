import type { ReactElement } from 'react';

export function QuickCheckList(_props: { lessonId: string }): ReactElement | null {
  return null;
}
