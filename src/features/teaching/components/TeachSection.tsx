import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading, Stack } from '@/design-system';
import { normalizeMaterials } from '@/domain/lesson';
import { useIsLessonRunning } from '@/state/runStore';
import { useLessonDocument } from '@/state/useLessonDocument';
import { ActualMinutesList } from './ActualMinutesList';
import { MarkAsTaughtButton } from './MarkAsTaughtButton';
import { MaterialsCard } from './MaterialsCard';
import { StartLessonButton } from './StartLessonButton';

interface TeachSectionProps {
  lessonId: string;
}

export function TeachSection({ lessonId }: TeachSectionProps): ReactElement {
  const { t } = useTranslation();
  const isRunning = useIsLessonRunning(lessonId);
  const { hasSegments, isTaught, materials } = useLessonDocument(lessonId, ({ segments, run }) => ({
    hasSegments: segments.length > 0,
    isTaught: run !== null,
    materials: normalizeMaterials(segments.flatMap((segment) => segment.materials)),
  }));
  const isIdle = hasSegments && !isRunning;
  return (
    <Stack gap="md">
      <SectionHeading title={t('teaching.title')} />
      {isIdle && isTaught && <ActualMinutesList lessonId={lessonId} />}
      <Stack gap="xs">
        <StartLessonButton lessonId={lessonId} />
        {isIdle && !isTaught && <MarkAsTaughtButton lessonId={lessonId} />}
      </Stack>
      {materials.length > 0 && <MaterialsCard materials={materials} />}
    </Stack>
  );
}
