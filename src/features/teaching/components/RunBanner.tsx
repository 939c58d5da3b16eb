import type { ReactElement } from 'react';

export function RunBanner(_props: { isAtScreenBottom?: boolean }): ReactElement | null {
  return null;
}
