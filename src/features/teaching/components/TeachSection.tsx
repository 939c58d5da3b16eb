import type { ReactElement } from 'react';

export function TeachSection(_props: { lessonId: string }): ReactElement | null {
  return null;
}
