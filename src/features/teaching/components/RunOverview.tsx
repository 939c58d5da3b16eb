import type { ReactElement } from 'react';
import { Row, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import type { LessonRun } from '@/domain/run';
import { joinDetails } from '@/services/i18n/formatters';
import { useLessonDocument } from '@/state/useLessonDocument';
import { type LiveLayout, MAX_LABEL_FONT_SCALE } from '../liveLayout';
import { ElapsedClock } from './ElapsedClock';
import { PaceBadge } from './PaceBadge';
import { RunTimeline } from './RunTimeline';

interface RunOverviewProps {
  run: LessonRun;
  segments: readonly Segment[];
  layout: LiveLayout;
}

/** The lesson's title, elapsed time, pace and timeline. */
export function RunOverview({ run, segments, layout }: RunOverviewProps): ReactElement {
  const { lessonId, state } = run;
  const headingText = useLessonDocument(lessonId, ({ lesson }) =>
    joinDetails([lesson.title, lesson.className]),
  );
  const heading = (
    <Text
      variant="overline"
      role="heading"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    >
      {headingText}
    </Text>
  );
  const clock = <ElapsedClock state={state} fontSize={layout.clockFontSize} />;
  return (
    <Stack gap={layout.isClockInline ? 'xs' : 'md'}>
      {layout.isClockInline ? (
        <Stack>
          {heading}
          <Row justify="space-between" wrap>
            {clock}
            <PaceBadge state={state} />
          </Row>
        </Stack>
      ) : (
        <Stack align="center">
          {heading}
          {clock}
          <PaceBadge state={state} />
        </Stack>
      )}
      <RunTimeline state={state} segments={segments} height={layout.timelineHeight} />
    </Stack>
  );
}
