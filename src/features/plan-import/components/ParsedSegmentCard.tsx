import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentTitleRow } from '@/components/SegmentTitleRow';
import { SelectionMark } from '@/components/SelectionMark';
import { Card, Hint, Icon, Pressable, Row, spacing, Stack, Text, useTheme } from '@/design-system';
import type { ParsedSegment } from '@/domain/plan-import';
import { formatMinutes } from '@/services/i18n/formatters';

interface ParsedSegmentCardProps {
  segment: ParsedSegment;
  isSelected: boolean;
  onToggle: (segment: ParsedSegment) => void;
}

const MAX_ACTIVITY_LINE_COUNT = 8;

export const ParsedSegmentCard = memo(function ParsedSegmentCard({
  segment,
  isSelected,
  onToggle,
}: ParsedSegmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, plannedMinutes, activity, outOfRangeMinutes, isTitleSplit } = segment;
  const rangeMessage =
    outOfRangeMinutes !== null &&
    t(`planImport.preview.${outOfRangeMinutes > plannedMinutes ? 'tooLong' : 'tooShort'}`, {
      written: outOfRangeMinutes,
      minutes: plannedMinutes,
    });
  const splitMessage = isTitleSplit && t('planImport.preview.titleSplit');
  const label = [title, formatMinutes(plannedMinutes), rangeMessage, splitMessage]
    .filter(Boolean)
    .join(', ');
  const textColor = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={activity}
      onPress={() => onToggle(segment)}
    >
      <Card
        background={isSelected ? 'surface' : 'background'}
        style={[styles.card, { borderColor: isSelected ? colors.surface : colors.border }]}
      >
        <Row gap="md" align="flex-start">
          <SelectionMark isSelected={isSelected} />
          <Stack grow gap="xs" style={styles.content}>
            <SegmentTitleRow plannedMinutes={plannedMinutes} minutesColor={textColor}>
              <Text variant="item" color={textColor}>
                {title}
              </Text>
            </SegmentTitleRow>
            {activity !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={MAX_ACTIVITY_LINE_COUNT}>
                {activity}
              </Text>
            )}
            {splitMessage && <Hint icon={CornerDownRight} text={splitMessage} />}
            {rangeMessage && (
              <Row gap="sm" style={[styles.notice, { backgroundColor: colors.warningContainer }]}>
                <Icon icon={CircleAlert} size={16} color="warningText" />
                <Text variant="caption" weight="bold" color="warningText">
                  {rangeMessage}
                </Text>
              </Row>
            )}
          </Stack>
        </Row>
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  content: { paddingTop: 1 },
  notice: { marginTop: spacing.xs, padding: spacing.sm, borderRadius: spacing.md },
});
