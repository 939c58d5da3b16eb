import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Hint,
  ScreenScrollView,
  Stack,
  useAnnouncement,
} from '@/design-system';
import type { Analysis } from '@/domain/ai/analysis';
import { QuickCheckList } from '@/features/reflection';

interface AnalysisFallbackProps {
  /** An unavailable or failed analysis. */
  analysis: Analysis;
  onRetry: () => void;
}

/** Says why there are no findings, and offers the checks that need no model. */
export function AnalysisFallback({ analysis, onRetry }: AnalysisFallbackProps): ReactElement {
  const { t } = useTranslation();
  const hasFailed = analysis.modelStatus === 'failed';
  const title = t(hasFailed ? 'analysis.failedTitle' : 'analysis.model.unavailable');
  useAnnouncement(title);
  return (
    <ScreenScrollView>
      <Stack>
        <EmptyState
          icon={hasFailed ? TriangleAlert : Smartphone}
          title={title}
          message={t(hasFailed ? 'analysis.failedMessage' : 'analysis.unavailableMessage')}
        >
          {hasFailed ? <Button label={t('common.tryAgain')} onPress={onRetry} /> : undefined}
        </EmptyState>
      </Stack>
      <QuickCheckList lessonId={analysis.lessonId} />
      {!hasFailed && <Hint text={t('analysis.model.supportedPhones')} isCentered />}
    </ScreenScrollView>
  );
}
