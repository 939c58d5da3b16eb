import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationErrorNotice } from '@/components/MutationErrorNotice';
import { Chip, Field, Row } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { LEARNING_EVIDENCE_LEVELS } from '@/domain/reflection';
import { useSegmentRating } from '../hooks/useSegmentRating';

interface EvidenceFieldProps {
  segment: Segment;
}

/** The optional question about evidence of learning. Pressing the selected answer clears it. */
export function EvidenceField({ segment }: EvidenceFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { content, saveChanges, mutation } = useSegmentRating(segment.lessonId, segment.id);
  const label = t('reflection.segment.evidence');
  if (content.isSkipped) return null;
  return (
    <Field label={label} hint={t('reflection.segment.optional')}>
      <Row role="radiogroup" aria-label={label} gap="sm" wrap>
        {LEARNING_EVIDENCE_LEVELS.map((level) => {
          const isSelected = level === content.learningEvidence;
          return (
            <Chip
              key={level}
              label={t(`common.learningEvidence.${level}`)}
              isSelected={isSelected}
              onPress={() => saveChanges({ learningEvidence: isSelected ? null : level })}
            />
          );
        })}
      </Row>
      <MutationErrorNotice mutation={mutation} />
    </Field>
  );
}
