import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Hint, Stack } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useIsLessonRunning, useRunStore } from '@/state/runStore';
import { useLessonDocumentQuery } from '@/state/useLessonDocument';
import { useStartRun } from '../hooks/useStartRun';
import { StartDialog } from './StartDialog';

interface StartLessonButtonProps {
  lessonId: string;
  isCompact?: boolean;
}

function NewRunButton({ lessonId, isCompact }: StartLessonButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { start, hasFailed } = useStartRun(lessonId);
  const query = useLessonDocumentQuery(lessonId, ({ segments, run }) => ({
    isPlanEmpty: segments.length === 0,
    isTaught: run !== null,
  }));
  const { isPlanEmpty = false, isTaught = false } = query.data ?? {};
  const errorMessage = hasFailed ? t('teaching.startFailed') : undefined;

  if (query.isLoadingError) {
    return (
      <ErrorNotice
        message={t('common.errors.readFailedTitle')}
        onRetry={() => void query.refetch()}
      />
    );
  }

  async function handlePress(): Promise<void> {
    // A tap that comes before the lesson has been read waits for it.
    const lesson = query.data ?? (await query.refetch()).data;
    if (!lesson) return;
    if (lesson.isTaught || useRunStore.getState().activeRun) setIsAsking(true);
    else start();
  }

  return (
    <Stack gap="sm">
      {!isAsking && errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
      <Button
        label={t(isTaught ? 'teaching.again.action' : 'teaching.start')}
        icon={isTaught ? RotateCcw : Play}
        variant={isTaught ? 'secondary' : 'accent'}
        isCompact={isCompact}
        disabled={isPlanEmpty}
        onPress={() => void handlePress()}
      />
      {isPlanEmpty && <Hint text={t('teaching.needsSegment')} isCentered />}
      {isAsking && (
        <StartDialog
          lessonId={lessonId}
          isTaught={isTaught}
          errorMessage={errorMessage}
          onStart={start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Stack>
  );
}

/** Starts the lesson, or returns to it if it is running. It reads the lesson itself. */
export function StartLessonButton({ lessonId, isCompact }: StartLessonButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRunning = useIsLessonRunning(lessonId);
  if (!isRunning) return <NewRunButton key={lessonId} lessonId={lessonId} isCompact={isCompact} />;
  return (
    <Button
      label={t('teaching.returnToLesson')}
      icon={Timer}
      variant="accent"
      isCompact={isCompact}
      onPress={() => navigation.navigate('LiveTeach')}
    />
  );
}
