import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IntentChip } from '@/components/IntentChip';
import { IntentTile } from '@/components/IntentTile';
import {
  Hint,
  Icon,
  Pressable,
  radii,
  Row,
  sizes,
  spacing,
  Stack,
  Text,
  TitleRow,
  useTheme,
} from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { formatMinutes } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';

interface SegmentRowProps {
  segment: Segment;
  startMinute: number;
  isFirst: boolean;
  isLast: boolean;
  isDragging: boolean;
  isLocked: boolean;
  onDragStart: () => void;
  onMove: (indexOffset: -1 | 1) => void;
}

const DRAG_HANDLE_DELAY_MS = 80;
const TILE_SIZE = 42;
const MIN_TITLE_WIDTH = 100;

export function SegmentRow({
  segment,
  startMinute,
  isFirst,
  isLast,
  isDragging,
  isLocked,
  onDragStart,
  onMove,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const navigation = useAppNavigation();
  const { id: segmentId, lessonId, title, plannedMinutes, intent, materials } = segment;
  const label = [
    title,
    formatMinutes(plannedMinutes),
    t(`common.intent.${intent ?? 'none'}`),
    t('planning.materialCount', { count: materials.length }),
  ].join(', ');
  const moveActions = [
    ...(isFirst || isLocked ? [] : [{ name: 'moveUp', label: t('planning.moveUp') }]),
    ...(isLast || isLocked ? [] : [{ name: 'moveDown', label: t('planning.moveDown') }]),
  ];

  return (
    <Row
      align="stretch"
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        (isFirst || isDragging) && styles.roundedTop,
        (isLast || isDragging) && styles.roundedBottom,
        isDragging && { boxShadow: shadows.card },
      ]}
    >
      {!isFirst && !isDragging && (
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      )}
      <Pressable
        aria-label={label}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => navigation.navigate('SegmentEditor', { lessonId, segmentId })}
        style={[styles.summary, isLocked && styles.summaryWithoutHandle]}
      >
        <IntentTile intent={intent} size={TILE_SIZE} />
        <Stack grow gap="xs">
          <TitleRow
            minTitleWidth={MIN_TITLE_WIDTH}
            trailing={<Text weight="heavy">{formatMinutes(plannedMinutes)}</Text>}
          >
            <Text weight="heavy">{title}</Text>
          </TitleRow>
          <Row wrap style={styles.details}>
            <IntentChip intent={intent} />
            {materials.length > 0 && <Hint icon={Paperclip} text={String(materials.length)} />}
            <Text variant="badge" weight="regular" color="textSecondary" style={styles.minuteRange}>
              {`${startMinute}–${startMinute + plannedMinutes}`}
            </Text>
          </Row>
        </Stack>
      </Pressable>
      {!isLocked && (
        // Screen readers use the row's move actions in place of the handle.
        <Pressable
          aria-hidden
          role="none"
          tabIndex={-1}
          testID={`drag-handle-${segment.position}`}
          delayLongPress={DRAG_HANDLE_DELAY_MS}
          onLongPress={onDragStart}
          style={styles.dragHandle}
        >
          <Icon icon={GripVertical} color="textSecondary" />
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter },
  roundedTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  roundedBottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: {
    position: 'absolute',
    top: 0,
    left: TILE_SIZE + 2 * spacing.md,
    right: spacing.md,
    height: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  summaryWithoutHandle: { paddingRight: spacing.lg },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
  minuteRange: { marginLeft: 'auto' },
  dragHandle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
