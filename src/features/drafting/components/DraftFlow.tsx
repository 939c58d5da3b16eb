import { type ReactElement, useState } from 'react';
import { FormStateSubscribe } from 'react-hook-form';
import { DiscardGuard, useValidatedForm } from '@/components/form';
import { OnDeviceBadge } from '@/components/OnDeviceBadge';
import { Screen, TopBar } from '@/design-system';
import {
  draftFormSchema,
  type DraftInputs,
  getInitialDraftInputs,
  getLessonChanges,
} from '@/domain/ai/draftForm';
import type { LessonDetails, PlanDestination, SegmentContent } from '@/domain/lesson';
import { saveDraft, type SaveDraftInput } from '@/services/database/mutations/saveDraft';
import { useAppNavigation, useOpenLesson } from '@/state/navigation';
import { useLessonCreationMutation } from '@/state/useLessonMutation';
import { useModelAvailability } from '@/state/useModelAvailability';
import { useOneTimeAction } from '@/state/useOneTimeAction';
import { useDraftGeneration } from '../hooks/useDraftGeneration';
import { DraftForm } from './DraftForm';
import { DraftPreview } from './DraftPreview';
import { DraftProgressView } from './DraftProgressView';
import { DraftUnavailable } from './DraftUnavailable';

interface DraftFlowProps {
  destination: PlanDestination;
  details: LessonDetails;
  storedSegmentCount: number;
}

/** The steps of drafting: the form, the model's progress, then the preview. */
export function DraftFlow({
  destination,
  details,
  storedSegmentCount,
}: DraftFlowProps): ReactElement {
  const navigation = useAppNavigation();
  const openLesson = useOpenLesson();
  const availability = useModelAvailability();
  const generation = useDraftGeneration();
  const saveMutation = useLessonCreationMutation(saveDraft);
  const saveAction = useOneTimeAction();
  const [inputs, setInputs] = useState(() => getInitialDraftInputs(details));
  const form = useValidatedForm({
    schema: draftFormSchema,
    defaultValues: { ...inputs, targetMinutes: String(inputs.targetMinutes) },
  });
  const draftDetails = { ...details, ...inputs };
  const changes = getLessonChanges(details, inputs);

  function handleGenerate(submittedInputs: DraftInputs): void {
    setInputs(submittedInputs);
    generation.generate({ ...details, ...submittedInputs });
  }

  function saveSegments(segments: SegmentContent[], mode: SaveDraftInput['mode']): void {
    saveAction.run(
      () => saveMutation.mutateAsync({ destination, segments, mode, changes }),
      (lessonId) => openLesson(lessonId, 'plan'),
    );
  }

  // `changes` holds edits here if the model proved unavailable only after Generate.
  function handleUseTemplate(): void {
    if ('details' in destination) {
      navigation.navigate('Templates', { destination: { details: { ...details, ...changes } } });
      return;
    }
    saveMutation.mutate(
      { destination, segments: [], mode: 'append', changes },
      { onSuccess: () => navigation.navigate('Templates', { destination }) },
    );
  }

  function renderStep(): ReactElement | null {
    const { progress, draft } = generation;
    if (progress) {
      return (
        <DraftProgressView
          details={draftDetails}
          progress={progress}
          onCancel={generation.cancel}
        />
      );
    }
    if (draft) {
      return (
        <DraftPreview
          details={draftDetails}
          segments={draft}
          storedSegmentCount={storedSegmentCount}
          hasGenerationFailed={generation.hasFailed}
          hasSaveFailed={saveMutation.isError}
          onAccept={(mode) => saveSegments(draft, mode)}
          onRegenerate={() => generation.generate(draftDetails)}
          onCancel={generation.reset}
        />
      );
    }
    if (availability === 'checking') return null;
    if (availability === 'unavailable') {
      return (
        <DraftUnavailable
          hasPlan={storedSegmentCount > 0}
          hasSaveFailed={saveMutation.isError}
          onOpenLesson={() => saveSegments([], 'append')}
          onUseTemplate={handleUseTemplate}
        />
      );
    }
    return (
      <DraftForm
        control={form.control}
        details={details}
        hasGenerationFailed={generation.hasFailed}
        onSubmit={() => void form.handleSubmit(handleGenerate, generation.reset)()}
      />
    );
  }

  return (
    <Screen isModal>
      <TopBar exitKind="close" onExit={() => navigation.goBack()}>
        {availability === 'available' && <OnDeviceBadge />}
      </TopBar>
      {renderStep()}
      <FormStateSubscribe
        control={form.control}
        render={({ isDirty }) => (
          <DiscardGuard
            hasUnsavedChanges={isDirty || generation.draft !== undefined}
            canClose={saveAction.hasSucceeded}
          />
        )}
      />
    </Screen>
  );
}
