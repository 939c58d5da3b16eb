import type { ReactElement } from 'react';

export function ReflectSection(_props: { lessonId: string }): ReactElement | null {
  return null;
}
