import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hint, SectionHeading, Stack } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { BarrierCard } from './BarrierCard';

interface BarrierListProps {
  lessonId: string;
  /** Lists only this segment's barriers, and links a new one to it. */
  segmentId?: string;
}

export function BarrierList({ lessonId, segmentId }: BarrierListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { barriers, segments, isTaught } = useLessonDocument(lessonId, (document) => ({
    barriers: document.barriers.filter(
      (barrier) => segmentId === undefined || barrier.segmentId === segmentId,
    ),
    segments: document.segments,
    isTaught: document.run !== null,
  }));
  const emptyMessage = t(
    isTaught ? 'reflection.barriers.emptyMessage' : 'reflection.barriers.emptyUntaughtMessage',
  );
  return (
    <Stack gap="md">
      <Stack>
        <SectionHeading title={t('reflection.barriers.title')} />
        {barriers.length === 0 && <Hint text={emptyMessage} />}
      </Stack>
      {barriers.map((barrier) => (
        <BarrierCard
          key={barrier.id}
          barrier={barrier}
          segment={segments.find(({ id }) => id === barrier.segmentId)}
        />
      ))}
      <Button
        label={t('reflection.barriers.add')}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('BarrierEditor', { lessonId, draft: { segmentId } })}
      />
    </Stack>
  );
}
