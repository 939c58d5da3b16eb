import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelProgress } from '@/components/ModelProgress';
import { Button, ScreenFooter, ScreenScrollView, Stack } from '@/design-system';
import type { LessonDetails } from '@/domain/lesson';
import type { DraftProgress } from '@/services/local-model/draftLesson';
import { DraftHeading } from './DraftHeading';
import { DraftSegmentCard } from './DraftSegmentCard';
import { OutlineSkeleton } from './OutlineSkeleton';
import { SkeletonLines } from './SkeletonLines';

interface DraftProgressViewProps {
  details: LessonDetails;
  progress: DraftProgress;
  onCancel: () => void;
}

export function DraftProgressView({
  details,
  progress: { segments, writtenCount },
  onCancel,
}: DraftProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const hasOutline = segments.length > 0;
  const label = hasOutline
    ? t('drafting.progress.segment', { position: writtenCount + 1, total: segments.length })
    : t('drafting.progress.outline');
  // The outline counts as the first completed step.
  const fraction = hasOutline ? (writtenCount + 1) / (segments.length + 1) : 0;
  return (
    <>
      <ScreenScrollView>
        <Stack gap="md">
          <DraftHeading title={t('drafting.progress.title')} details={details} />
          <ModelProgress label={label} fraction={fraction} />
          {!hasOutline && <OutlineSkeleton />}
          {segments.map((segment, index) => (
            <DraftSegmentCard key={index} segment={segment}>
              {index >= writtenCount && <SkeletonLines />}
            </DraftSegmentCard>
          ))}
        </Stack>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
