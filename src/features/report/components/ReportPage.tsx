import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppMark } from '@/components/AppMark';
import { TimeComparisonChart } from '@/components/TimeComparisonChart';
import { Card, Row, Stack, StatisticRow, Text } from '@/design-system';
import type { Report } from '@/domain/report';
import { joinDetails } from '@/services/i18n/formatters';
import { formatReport } from '../formatReport';
import { BarrierList } from './BarrierList';
import { CalloutList } from './CalloutList';
import { SegmentTable } from './SegmentTable';

interface ReportPageProps {
  report: Report;
}

const APP_MARK_WIDTH = 44;

/** The PDF's content in the PDF's order, as native views. */
export function ReportPage({ report }: ReportPageProps): ReactElement {
  const { t } = useTranslation();
  const content = formatReport(report);
  return (
    <Card gap="lg">
      <Stack gap="xs">
        <Text variant="overline" color="primary">
          {t('report.title')}
        </Text>
        <Row gap="md" align="flex-start" justify="space-between">
          <Text variant="heading" role="heading">
            {content.title}
          </Text>
          <AppMark width={APP_MARK_WIDTH} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinDetails(content.details)}
        </Text>
      </Stack>
      <CalloutList callouts={content.introduction} />
      <StatisticRow statistics={content.statistics} />
      {content.segments.length > 0 && (
        <>
          <TimeComparisonChart comparison={content.timeComparison} />
          <SegmentTable segments={content.segments} />
        </>
      )}
      {content.barrierSections.map((section) => (
        <BarrierList key={section.title} {...section} />
      ))}
      <CalloutList callouts={content.summary} />
      <Text variant="badge" weight="regular" color="textSecondary">
        {content.attribution}
      </Text>
    </Card>
  );
}
