import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, ListGroup, Stack } from '@/design-system';
import { getSegmentOutcomes } from '@/domain/lesson';
import { useLessonDocument } from '@/state/useLessonDocument';
import { ActualMinutesRow } from './ActualMinutesRow';

interface ActualMinutesListProps {
  lessonId: string;
}

export function ActualMinutesList({ lessonId }: ActualMinutesListProps): ReactElement {
  const { t } = useTranslation();
  // Only `isSkipped` is selected from each rating, so that rating a segment re-renders no row.
  const rows = useLessonDocument(lessonId, (document) =>
    getSegmentOutcomes(document).map(({ segment, timing, rating }) => ({
      segment,
      timing,
      isSkipped: rating?.isSkipped ?? false,
    })),
  );
  const isRunTimed = rows.some(({ timing }) => timing !== null);
  return (
    <Stack gap="sm">
      <ListGroup title={t('teaching.actual.title')}>
        {rows.map((row) => (
          <ActualMinutesRow key={row.segment.id} {...row} isRunTimed={isRunTimed} />
        ))}
      </ListGroup>
      {isRunTimed && <Hint text={t('teaching.actual.hint')} isCentered />}
    </Stack>
  );
}
