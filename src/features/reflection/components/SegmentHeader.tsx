import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IntentTile } from '@/components/IntentTile';
import { Hint, Row, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { getSegmentCoverage } from '@/domain/reflection';
import { formatActualMinutes, formatMinutes, joinDetails } from '@/services/i18n/formatters';
import { useLessonDocument } from '@/state/useLessonDocument';

interface SegmentHeaderProps {
  segment: Segment;
}

/** The segment's title, with its actual and planned time. */
export function SegmentHeader({ segment }: SegmentHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { timing, isUnreached } = useLessonDocument(segment.lessonId, (document) => ({
    timing: document.timings.find(({ segmentId }) => segmentId === segment.id),
    isUnreached: getSegmentCoverage(document, segment.id) === 'unreached',
  }));
  const actualText = timing
    ? t('reflection.segment.actual', { duration: formatActualMinutes(timing.actualSeconds) })
    : t(isUnreached ? 'reflection.ratings.unreached' : 'common.notTimed');
  const plannedText = t('reflection.segment.planned', {
    duration: formatMinutes((timing ?? segment).plannedMinutes),
  });
  return (
    <Row gap="md">
      <IntentTile intent={segment.intent} size={48} />
      <Stack grow>
        <Text variant="heading" role="heading">
          {segment.title}
        </Text>
        <Hint text={joinDetails([actualText, plannedText])} />
      </Stack>
    </Row>
  );
}
