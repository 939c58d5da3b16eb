import Slider from '@react-native-community/slider';
import Volume from 'lucide-react-native/icons/volume';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Icon, Row, sizes, Text, useTheme } from '@/design-system';
import { clampToRange, type IntegerRange } from '@/domain/limits';

interface VolumeSliderProps {
  /** From 0 to 1. */
  volume: number;
  /** Called when a drag ends, and on each screen reader step. */
  onChange: (volume: number) => void;
}

const PERCENT_RANGE: IntegerRange = { min: 0, max: 100 };
const STEP_PERCENT = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The wrapper is the accessible control: the native slider completes no slide for TalkBack. */
export function VolumeSlider({ volume, onChange }: VolumeSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const percent = Math.round(volume * PERCENT_RANGE.max);
  const percentText = t('settings.chimes.volumePercent', { percent: draggedPercent ?? percent });

  function changePercent(newPercent: number): void {
    setDraggedPercent(null);
    onChange(clampToRange(Math.round(newPercent), PERCENT_RANGE) / PERCENT_RANGE.max);
  }

  function stepPercent({ nativeEvent }: AccessibilityActionEvent): void {
    changePercent(percent + (nativeEvent.actionName === 'increment' ? 1 : -1) * STEP_PERCENT);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('settings.chimes.volume')}
      aria-valuemin={PERCENT_RANGE.min}
      aria-valuemax={PERCENT_RANGE.max}
      aria-valuenow={percent}
      aria-valuetext={percentText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepPercent}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="label">{t('settings.chimes.volume')}</Text>
        <Text variant="label" color="textSecondary">
          {percentText}
        </Text>
      </Row>
      <Row gap="sm" aria-hidden>
        <Icon icon={Volume} color="textSecondary" />
        <Slider
          value={percent}
          minimumValue={PERCENT_RANGE.min}
          maximumValue={PERCENT_RANGE.max}
          step={STEP_PERCENT}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.primary}
          onValueChange={(newPercent) => setDraggedPercent(Math.round(newPercent))}
          onSlidingComplete={changePercent}
          style={styles.slider}
        />
        <Icon icon={Volume2} color="textSecondary" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
