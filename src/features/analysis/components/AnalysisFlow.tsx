import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnDeviceBadge } from '@/components/OnDeviceBadge';
import { ErrorState, Screen, ScreenScrollView, TopBar } from '@/design-system';
import type { Analysis } from '@/domain/ai/analysis';
import { findLatestAnalysis } from '@/domain/ai/findings';
import type { LessonDocument } from '@/domain/lesson';
import { useAppNavigation } from '@/state/navigation';
import { useAnalysisRun } from '../hooks/useAnalysisRun';
import { AnalysisFallback } from './AnalysisFallback';
import { AnalysisHistory } from './AnalysisHistory';
import { AnalysisProgressView } from './AnalysisProgressView';
import { FindingList } from './FindingList';

interface AnalysisFlowProps {
  document: LessonDocument;
  /** Newest first. */
  analyses: readonly Analysis[];
}

/** Opens on the latest successful analysis since the lesson was taught, or starts one. */
export function AnalysisFlow({ document, analyses }: AnalysisFlowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const run = useAnalysisRun(document, setSelectedId);
  const analysis =
    analyses.find(({ id }) => id === selectedId) ??
    findLatestAnalysis(analyses, document.run?.endedAt ?? 0);

  const startMissingAnalysis = useEffectEvent(() => {
    if (!analysis) run.start();
  });
  useEffect(() => startMissingAnalysis(), []);

  function handleCancel(): void {
    run.cancel();
    const previousAnalysis = analysis ?? findLatestAnalysis(analyses);
    if (previousAnalysis) setSelectedId(previousAnalysis.id);
    else navigation.goBack();
  }

  function renderContent(): ReactElement | null {
    if (run.progress) {
      return (
        <AnalysisProgressView
          lessonTitle={document.lesson.title}
          progress={run.progress}
          canCancel={!run.isSaving}
          onCancel={handleCancel}
        />
      );
    }
    if (run.retrySave) {
      return (
        <ScreenScrollView>
          <ErrorState
            title={t('analysis.saveFailedTitle')}
            message={t('analysis.saveFailedMessage')}
            onRetry={run.retrySave}
          />
        </ScreenScrollView>
      );
    }
    if (!analysis) return null;
    if (analysis.modelStatus !== 'ok') {
      return <AnalysisFallback analysis={analysis} onRetry={run.start} />;
    }
    return (
      <FindingList
        key={analysis.id}
        analysis={analysis}
        segments={document.segments}
        onAnalyzeAgain={run.start}
      />
    );
  }

  return (
    <Screen>
      <TopBar onExit={() => navigation.goBack()}>
        {run.progress && <OnDeviceBadge />}
        {!run.progress && !run.retrySave && analysis && (
          <AnalysisHistory analyses={analyses} selectedId={analysis.id} onSelect={setSelectedId} />
        )}
      </TopBar>
      {renderContent()}
    </Screen>
  );
}
