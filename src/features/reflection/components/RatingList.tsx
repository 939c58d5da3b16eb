import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, ListGroup, SectionHeading, Stack } from '@/design-system';
import { getLessonStatistics } from '@/domain/reflection';
import { useLessonDocument } from '@/state/useLessonDocument';
import { RatingRow } from './RatingRow';

interface RatingListProps {
  lessonId: string;
}

/** Separate from the list, so that a change of the count re-renders no row. */
function RatingHeading({ lessonId }: RatingListProps): ReactElement {
  const { t } = useTranslation();
  const progress = useLessonDocument(lessonId, (document) => {
    const { ratedSegmentCount, segmentCount } = getLessonStatistics(document);
    return { rated: ratedSegmentCount, count: segmentCount };
  });
  return (
    <SectionHeading
      title={t('reflection.ratings.title')}
      detail={t('reflection.ratings.progress', progress)}
    />
  );
}

export function RatingList({ lessonId }: RatingListProps): ReactElement {
  const { t } = useTranslation();
  const segments = useLessonDocument(lessonId, (document) => document.segments);
  if (segments.length === 0) return <Hint text={t('reflection.ratings.noSegments')} />;
  return (
    <Stack gap="md">
      <RatingHeading lessonId={lessonId} />
      <ListGroup>
        {segments.map((segment) => (
          <RatingRow key={segment.id} segment={segment} />
        ))}
      </ListGroup>
    </Stack>
  );
}
