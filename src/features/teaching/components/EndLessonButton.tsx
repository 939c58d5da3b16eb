import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dialog, ErrorNotice } from '@/design-system';
import { getLaterSegments, type LessonRun } from '@/domain/run';
import { useEndRun } from '../hooks/useEndRun';
import { type Prompt, useForgottenRunPrompt } from '../hooks/useForgottenRunPrompt';

interface EndLessonButtonProps {
  run: LessonRun;
}

/** Ends the run. It asks first if segments remain or the run was forgotten. */
export function EndLessonButton({ run }: EndLessonButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const endAction = useEndRun(run);
  const forgottenPrompt = useForgottenRunPrompt(run, endAction);
  const laterSegmentCount = getLaterSegments(run.state).length;
  const errorMessage = endAction.hasFailed ? t('teaching.end.failed') : undefined;

  const earlyEndPrompt: Prompt = {
    title: t('teaching.end.title'),
    message: t('teaching.end.message', { count: laterSegmentCount }),
    actions: [{ label: t('teaching.end.action'), onPress: () => endAction.endRun('now') }],
  };

  function handlePress(): void {
    if (forgottenPrompt || laterSegmentCount > 0) setIsAsking(true);
    else endAction.endRun('now');
  }

  return (
    <>
      {!isAsking && errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
      <Button
        label={t('teaching.end.action')}
        variant="text"
        isCompact
        onPress={handlePress}
        style={styles.button}
      />
      {isAsking && (
        <Dialog
          {...(forgottenPrompt ?? earlyEndPrompt)}
          errorMessage={errorMessage}
          cancelLabel={t('teaching.end.cancel')}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
