import type { ReactElement } from 'react';

export function CheckpointField(_props: {
  checkpointIds: readonly string[];
  onChange: (checkpointIds: string[]) => void;
}): ReactElement | null {
  return null;
}
