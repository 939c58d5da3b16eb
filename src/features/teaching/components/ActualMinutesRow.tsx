import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { Icon, Pressable, Row, spacing, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { getOverrunMinutes, type SegmentTiming } from '@/domain/run';
import { formatActualMinutes, formatMinutes } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';

interface ActualMinutesRowProps {
  segment: Segment;
  timing: SegmentTiming | null;
  isSkipped: boolean;
  /** False for a lesson that was marked as taught. */
  isRunTimed: boolean;
}

export function ActualMinutesRow({
  segment,
  timing,
  isSkipped,
  isRunTimed,
}: ActualMinutesRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEditable = isRunTimed && !isSkipped;
  const overrunMinutes = timing ? getOverrunMinutes(timing) : 0;
  const plannedText = t('teaching.actual.planned', {
    minutes: formatMinutes((timing ?? segment).plannedMinutes),
  });

  function getActualText(): string {
    if (timing) return formatActualMinutes(timing.actualSeconds);
    if (isSkipped) return t('common.notTaught');
    return t(isRunTimed ? 'teaching.actual.notReached' : 'common.notTimed');
  }

  const content = (
    <Row accessible={!isEditable} gap="md" style={styles.row}>
      <IntentTile intent={segment.intent} size={36} />
      <Stack grow>
        <Text weight="heavy">{segment.title}</Text>
        <Text variant="caption" color="textSecondary">
          {plannedText}
        </Text>
      </Stack>
      <Row gap="xs">
        <Stack align="flex-end">
          <Text
            variant={timing ? 'item' : 'caption'}
            color={timing ? 'textPrimary' : 'textSecondary'}
          >
            {getActualText()}
          </Text>
          {overrunMinutes > 0 && (
            <Text variant="badge" color="warningText">
              {t('common.minutesOver', { count: overrunMinutes })}
            </Text>
          )}
        </Stack>
        {isEditable && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </Row>
    </Row>
  );
  if (!isEditable) return content;
  return (
    <Pressable
      aria-label={t('teaching.actual.rowLabel', {
        segment: segment.title,
        actual: getActualText(),
      })}
      accessibilityHint={plannedText}
      onPress={() =>
        navigation.navigate('ActualMinutes', { lessonId: segment.lessonId, segmentId: segment.id })
      }
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 2 },
});
