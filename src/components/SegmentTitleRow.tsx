import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, spacing, Stack, Text } from '@/design-system';
import { formatMinutes } from '@/services/i18n/formatters';

interface SegmentTitleRowProps {
  plannedMinutes: number;
  minutesColor?: 'textPrimary' | 'textSecondary';
  /** The segment's title. */
  children: ReactNode;
}

/** The width of a long word at the default text size. */
const MIN_TITLE_WIDTH = 110;

/** A title and its minutes. With large text the minutes wrap below it, so no word is broken. */
export function SegmentTitleRow({
  plannedMinutes,
  minutesColor,
  children,
}: SegmentTitleRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap style={styles.row}>
      <Stack style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>{children}</Stack>
      <Text variant="item" color={minutesColor}>
        {formatMinutes(plannedMinutes)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
