import type { Cue, RunState } from '@/domain/run';
import { i18n } from '@/services/i18n';

/** The titles of a running lesson. They are empty until its document has been read. */
export interface RunTitles {
  lessonTitle: string;
  segmentTitles: string[];
}

export function getSegmentTitle({ segmentTitles }: RunTitles, segmentIndex: number): string {
  return (
    segmentTitles[segmentIndex] ??
    i18n.t('teaching.announcements.untitledSegment', { number: segmentIndex + 1 })
  );
}

/** Returns "3 of 5". */
export function formatPosition(state: RunState, segmentIndex = state.segmentIndex): string {
  return i18n.t('teaching.position', { number: segmentIndex + 1, total: state.segments.length });
}

/** Returns the text that a screen reader speaks and a notification shows for `cue`. */
export function formatCue(cue: Pick<Cue, 'type' | 'segmentIndex'>, titles: RunTitles): string {
  const segment = getSegmentTitle(titles, cue.segmentIndex);
  return i18n.t(`teaching.announcements.${cue.type}`, { segment });
}
