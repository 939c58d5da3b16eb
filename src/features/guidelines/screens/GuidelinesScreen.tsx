import type { ReactElement } from 'react';

export function GuidelinesScreen(): ReactElement | null {
  return null;
}
