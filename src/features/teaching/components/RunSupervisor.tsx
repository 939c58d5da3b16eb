import type { ReactElement } from 'react';

export function RunSupervisor(): ReactElement | null {
  return null;
}
