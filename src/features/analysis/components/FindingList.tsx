import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Hint,
  PageTitle,
  ScreenFooter,
  ScreenScrollView,
  Stack,
  useAnnouncement,
} from '@/design-system';
import type { Analysis } from '@/domain/ai/analysis';
import { countOpenFindings } from '@/domain/ai/findings';
import type { Segment } from '@/domain/lesson';
import { toCalendarDate } from '@/domain/time';
import { formatCalendarDate, joinDetails } from '@/services/i18n/formatters';
import { FindingCard } from './FindingCard';

interface FindingListProps {
  analysis: Analysis;
  segments: readonly Segment[];
  onAnalyzeAgain: () => void;
}

export function FindingList({
  analysis,
  segments,
  onAnalyzeAgain,
}: FindingListProps): ReactElement {
  const { t } = useTranslation();
  const hasFindings = analysis.findings.length > 0;
  const openCount = countOpenFindings(analysis);
  const settledTitle = t(
    hasFindings ? 'analysis.result.reviewedTitle' : 'analysis.history.findingCount_zero',
  );
  const title = openCount > 0 ? t('analysis.result.openTitle', { count: openCount }) : settledTitle;
  const date = formatCalendarDate(toCalendarDate(analysis.createdAt), 'short');
  const failedTitles = segments
    .filter(({ id }) => analysis.failedSegmentIds.includes(id))
    .map((segment) => segment.title);
  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView>
        <PageTitle overline={joinDetails([t('analysis.result.overline'), date])} title={title} />
        {failedTitles.length > 0 && (
          <ErrorNotice
            message={t('analysis.result.failedSegments', { titles: failedTitles.join(', ') })}
          />
        )}
        {hasFindings ? (
          <Stack gap="md">
            {analysis.findings.map((finding) => (
              <FindingCard
                key={finding.id}
                lessonId={analysis.lessonId}
                finding={finding}
                segment={segments.find(({ id }) => id === finding.segmentId)}
              />
            ))}
            <Hint icon={Sparkles} text={t('analysis.result.caution')} />
          </Stack>
        ) : (
          <EmptyState
            icon={SearchCheck}
            title={t('analysis.result.noFindingsTitle')}
            message={t('analysis.result.noFindingsMessage')}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          isCompact
          label={t('analysis.result.analyzeAgain')}
          icon={RefreshCw}
          variant="secondary"
          onPress={onAnalyzeAgain}
        />
      </ScreenFooter>
    </>
  );
}
