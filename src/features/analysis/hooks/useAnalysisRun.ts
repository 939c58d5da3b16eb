import { useState } from 'react';
import type { AnalysisResult } from '@/domain/ai/findings';
import type { LessonDocument } from '@/domain/lesson';
import { saveAnalysis } from '@/services/database/mutations/analysisMutations';
import { type AnalysisProgress, analyzeLesson } from '@/services/local-model/analyzeLesson';
import { useServices } from '@/services/ServicesContext';
import { useAbortController } from '@/state/useAbortController';
import { useLessonMutation } from '@/state/useLessonMutation';

interface AnalysisRun {
  /** Null unless the model is reading or its result is being saved. */
  progress: AnalysisProgress | null;
  isSaving: boolean;
  /** Null unless saving the result has failed. */
  retrySave: (() => void) | null;
  start: () => void;
  cancel: () => void;
}

/** Analyses `document` and stores the result. Cancelling or unmounting stores nothing. */
export function useAnalysisRun(
  document: LessonDocument,
  onSaved: (analysisId: string) => void,
): AnalysisRun {
  const { localModel } = useServices();
  const abortController = useAbortController();
  const saveMutation = useLessonMutation(saveAnalysis);
  const [progress, setProgress] = useState<AnalysisProgress | null>(null);

  function saveResult(result: AnalysisResult): void {
    saveMutation.mutate(
      { lessonId: document.lesson.id, result },
      { onSuccess: onSaved, onSettled: () => setProgress(null) },
    );
  }

  function start(): void {
    const signal = abortController.createSignal();
    // `analyzeLesson` rejects only after an abort, which leaves nothing to do.
    analyzeLesson(localModel, document, { signal, onProgress: setProgress }).then(
      saveResult,
      () => undefined,
    );
  }

  return {
    progress,
    isSaving: saveMutation.isPending,
    retrySave: saveMutation.isError ? () => saveResult(saveMutation.variables.result) : null,
    start,
    cancel: () => {
      abortController.abort();
      setProgress(null);
    },
  };
}
