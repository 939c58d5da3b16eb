import type { ComponentType, FunctionComponent, ReactElement } from 'react';
import { LessonDocumentLoader } from '@/components/LessonDocumentLoader';
import type { Segment } from '@/domain/lesson';
import type { LessonRun } from '@/domain/run';
import { useRunStore } from '@/state/runStore';
import { useLessonDocument } from '@/state/useLessonDocument';

export interface LiveScreenProps {
  run: LessonRun;
  segments: Segment[];
  currentSegment: Segment;
  /** Undefined on the last segment. */
  nextSegment: Segment | undefined;
}

/** Mounts `LiveScreen` with the unfinished run and its plan. Ending a run also closes the route. */
export function withActiveRun(LiveScreen: ComponentType<LiveScreenProps>): FunctionComponent {
  function LoadedLiveScreen({ run }: { run: LessonRun }): ReactElement {
    const segments = useLessonDocument(run.lessonId, (document) => document.segments);
    const [currentSegment, nextSegment] = segments.slice(run.state.segmentIndex);
    if (!currentSegment) {
      throw new RangeError(`lessonId ${run.lessonId} has no segment ${run.state.segmentIndex}`);
    }
    return <LiveScreen {...{ run, segments, currentSegment, nextSegment }} />;
  }

  return function ActiveRunScreen(): ReactElement | null {
    const run = useRunStore(({ activeRun }) => activeRun);
    if (!run) return null;
    return (
      <LessonDocumentLoader lessonId={run.lessonId}>
        <LoadedLiveScreen run={run} />
      </LessonDocumentLoader>
    );
  };
}
