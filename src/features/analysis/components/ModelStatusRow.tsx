import type { ReactElement } from 'react';

export function ModelStatusRow(): ReactElement | null {
  return null;
}
