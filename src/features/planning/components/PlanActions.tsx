import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Hint, spacing, Stack } from '@/design-system';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { useAppNavigation } from '@/state/navigation';
import { useIsLessonRunning } from '@/state/runStore';
import { useLessonDocument } from '@/state/useLessonDocument';
import { PlanSources } from './PlanSources';

interface PlanActionsProps {
  lessonId: string;
}

/** What follows the plan's rows: Add segment, or the reason that none can be added. */
export function PlanActions({ lessonId }: PlanActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const segmentCount = useLessonDocument(lessonId, ({ segments }) => segments.length);
  const isLocked = useIsLessonRunning(lessonId);
  const isFull = segmentCount >= MAX_SEGMENT_COUNT;
  const isEmpty = segmentCount === 0;
  return (
    <Stack gap="xl" style={styles.container}>
      {isLocked && <Hint text={t('planning.lockedHint')} icon={Lock} />}
      {isFull && <Hint text={t('planning.fullHint', { max: MAX_SEGMENT_COUNT })} isCentered />}
      {!isLocked && !isFull && (
        <Button
          label={t('planning.addSegment')}
          icon={Plus}
          variant={isEmpty ? 'primary' : 'secondary'}
          isCompact={!isEmpty}
          onPress={() => navigation.navigate('SegmentEditor', { lessonId })}
        />
      )}
      {isEmpty && <PlanSources lessonId={lessonId} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
});
