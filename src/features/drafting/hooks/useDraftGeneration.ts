import { useState } from 'react';
import type { LessonDetails, SegmentContent } from '@/domain/lesson';
import { draftLesson, type DraftProgress } from '@/services/local-model/draftLesson';
import { ModelUnavailableError } from '@/services/local-model/modelErrors';
import { useServices } from '@/services/ServicesContext';
import { useAbortController } from '@/state/useAbortController';
import { useMarkModelUnavailable } from '@/state/useModelAvailability';

interface DraftGeneration {
  /** Null unless the model is writing. */
  progress: DraftProgress | null;
  /** The latest complete draft. It outlasts a regeneration that fails or is cancelled. */
  draft: SegmentContent[] | undefined;
  hasFailed: boolean;
  generate: (details: LessonDetails) => void;
  cancel: () => void;
  /** Discards the drafts and clears `hasFailed`. */
  reset: () => void;
}

/** Holds drafts in memory only. */
export function useDraftGeneration(): DraftGeneration {
  const { localModel } = useServices();
  const abortController = useAbortController();
  const markModelUnavailable = useMarkModelUnavailable();
  const [drafts, setDrafts] = useState<SegmentContent[][]>([]);
  const [progress, setProgress] = useState<DraftProgress | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function generate(details: LessonDetails): Promise<void> {
    const signal = abortController.createSignal();
    setHasFailed(false);
    setProgress({ segments: [], writtenCount: 0 });
    try {
      const brief = { details, rejectedDrafts: drafts };
      const draft = await draftLesson(localModel, brief, { signal, onProgress: setProgress });
      setDrafts([...drafts, draft]);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof ModelUnavailableError && drafts.length === 0) markModelUnavailable();
      else setHasFailed(true);
    }
    setProgress(null);
  }

  return {
    progress,
    draft: drafts.at(-1),
    hasFailed,
    generate: (details) => void generate(details),
    cancel: () => {
      abortController.abort();
      setProgress(null);
    },
    reset: () => {
      setDrafts([]);
      setHasFailed(false);
    },
  };
}
