import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { type ColorRole, Divider, Row, spacing, Stack, Text } from '@/design-system';
import type { FormattedSegment } from '../formatReport';
import { LabelledParagraph } from './LabelledParagraph';

const TILE_SIZE = 26;
const MIN_TITLE_COLUMN_WIDTH = 110;
const TIME_COLUMN_WIDTH = 62;

interface TableRowProps {
  planned: string;
  actual: string;
  color?: ColorRole;
  /** The first cell. */
  children: ReactNode;
}

/** The columns widen with the font scale, and the times wrap below the title when they must. */
function TableRow({ planned, actual, color, children }: TableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const timeCellStyle = { width: TIME_COLUMN_WIDTH * fontScale };
  return (
    <Row justify="flex-end" wrap>
      <Row gap="sm" style={[styles.titleCell, { flexBasis: MIN_TITLE_COLUMN_WIDTH * fontScale }]}>
        {children}
      </Row>
      <Row style={styles.timeCells}>
        {[planned, actual].map((text, index) => (
          <Text key={index} variant="badge" color={color} align="right" style={timeCellStyle}>
            {text}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

interface SegmentTableProps {
  segments: readonly FormattedSegment[];
}

/** The PDF's table at a phone's width: the columns after the times are lines below the title. */
export function SegmentTable({ segments }: SegmentTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Stack aria-hidden>
        <TableRow planned={t('common.planned')} actual={t('common.actual')} color="textSecondary">
          <Text variant="badge" color="textSecondary">
            {t('report.segment')}
          </Text>
        </TableRow>
      </Stack>
      <Divider />
      {segments.map(({ id, title, intent, planned, actual, ...reflection }) => (
        <Fragment key={id}>
          <Stack>
            <Stack
              accessible
              role="group"
              aria-label={t('report.preview.segmentTimes', { title, planned, actual })}
            >
              <TableRow planned={planned} actual={actual}>
                <IntentTile intent={intent} size={TILE_SIZE} />
                <Text variant="label">{title}</Text>
              </TableRow>
            </Stack>
            <Stack style={styles.reflection}>
              <Text variant="caption">{reflection.engagement}</Text>
              {reflection.learningEvidence !== '' && (
                <LabelledParagraph
                  label={t('report.learningSeen')}
                  text={reflection.learningEvidence}
                />
              )}
              {reflection.note !== '' && (
                <LabelledParagraph label={t('report.note')} text={reflection.note} />
              )}
            </Stack>
          </Stack>
          <Divider />
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleCell: { flexGrow: 1, flexShrink: 1 },
  timeCells: { flexShrink: 1 },
  reflection: { gap: 2, paddingLeft: TILE_SIZE + spacing.sm },
});
