import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Stack, Text, triggerHaptic } from '@/design-system';
import { isOnLastSegment, type RunState } from '@/domain/run';
import { dispatchRunCommand } from '@/state/runStore';

interface TransportButtonProps extends ComponentProps<typeof IconButton> {
  /** Defaults to `label`. */
  caption?: string;
}

function TransportButton({ caption, ...buttonProps }: TransportButtonProps): ReactElement {
  return (
    <Stack gap="xs" align="center" style={styles.button}>
      <IconButton {...buttonProps} />
      <Text aria-hidden variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {caption ?? buttonProps.label}
      </Text>
    </Stack>
  );
}

interface TransportControlsProps {
  state: RunState;
  /** The diameter of Pause. */
  size: number;
}

const SIDE_BUTTON_RATIO = 0.78;

export function TransportControls({ state, size }: TransportControlsProps): ReactElement {
  const { t } = useTranslation();
  const toggleType = state.pausedAt === null ? 'pause' : 'resume';
  // Previous and Next get their haptic from the transition that they cause.
  return (
    <Row align="flex-end" justify="center">
      <TransportButton
        icon={SkipBack}
        label={t('teaching.controls.previous')}
        size={size * SIDE_BUTTON_RATIO}
        disabled={state.segmentIndex === 0}
        onPress={() => dispatchRunCommand({ type: 'previous' })}
      />
      <TransportButton
        icon={toggleType === 'pause' ? Pause : Play}
        label={t(`teaching.controls.${toggleType}`)}
        variant="accent"
        size={size}
        onPress={() => {
          triggerHaptic('impact');
          dispatchRunCommand({ type: toggleType });
        }}
      />
      <TransportButton
        icon={SkipForward}
        label={t('teaching.controls.nextSegment')}
        caption={t('teaching.next')}
        size={size * SIDE_BUTTON_RATIO}
        disabled={isOnLastSegment(state)}
        onPress={() => dispatchRunCommand({ type: 'next' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 100 },
});
