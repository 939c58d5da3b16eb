import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Row, Stack } from '@/design-system';
import { isOnLastSegment, isRunForgotten, type LessonRun } from '@/domain/run';
import { useEndRun } from '../hooks/useEndRun';
import type { LiveLayout } from '../liveLayout';
import { EndLessonDialog } from './EndLessonDialog';
import { SIDE_BUTTON_RATIO, TransportButton } from './TransportButton';
import { TransportControls } from './TransportControls';

interface RunControlsProps {
  run: LessonRun;
  layout: LiveLayout;
}

/** The transport controls and End lesson, which asks first if segments remain or time is far over. */
export function RunControls({ run, layout }: RunControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const endAction = useEndRun(run);
  const endButtonProps = { label: t('teaching.end.action'), onPress: handleEndPress };

  function handleEndPress(): void {
    if (!isOnLastSegment(run.state) || isRunForgotten(run.state, Date.now())) setIsAsking(true);
    else endAction.endRun('now');
  }

  return (
    <Stack gap="xs">
      {!isAsking && endAction.hasFailed && <ErrorNotice message={t('teaching.end.failed')} />}
      <Row align="flex-end" justify="center">
        <TransportControls state={run.state} size={layout.pauseButtonSize} />
        {layout.isEndButtonInline && (
          <TransportButton
            {...endButtonProps}
            icon={Square}
            caption={t('teaching.end.caption')}
            size={layout.pauseButtonSize * SIDE_BUTTON_RATIO}
          />
        )}
      </Row>
      {!layout.isEndButtonInline && (
        <Button {...endButtonProps} variant="text" isCompact style={styles.endButton} />
      )}
      {isAsking && (
        <EndLessonDialog run={run} endAction={endAction} onClose={() => setIsAsking(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  endButton: { alignSelf: 'center' },
});
