import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationErrorNotice } from '@/components/MutationErrorNotice';
import { Field, ListGroup, Stack, SwitchRow } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { canSkipSegment, getSegmentCoverage } from '@/domain/reflection';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useSegmentRating } from '../hooks/useSegmentRating';
import { RatingScale } from './RatingScale';

interface EngagementFieldProps {
  segment: Segment;
}

/** The labelled rating, and the "Not taught" switch that replaces it. */
export function EngagementField({ segment }: EngagementFieldProps): ReactElement {
  const { t } = useTranslation();
  const { content, saveChanges, mutation } = useSegmentRating(segment.lessonId, segment.id);
  const canSkip = useLessonDocument(segment.lessonId, (document) =>
    canSkipSegment(getSegmentCoverage(document, segment.id)),
  );
  return (
    <Stack gap="md">
      <Field label={t('reflection.ratings.title')}>
        <RatingScale
          segmentTitle={segment.title}
          rating={content.rating}
          onChange={(rating) => saveChanges({ rating })}
          hasLabels
        />
      </Field>
      {canSkip && (
        <ListGroup>
          <SwitchRow
            title={t('common.notTaught')}
            description={t('reflection.segment.skipDescription')}
            isOn={content.isSkipped}
            onChange={(isSkipped) => saveChanges({ isSkipped })}
          />
        </ListGroup>
      )}
      <MutationErrorNotice mutation={mutation} />
    </Stack>
  );
}
