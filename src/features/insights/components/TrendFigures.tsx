import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Stack, Text } from '@/design-system';
import type { EngagementTrend } from '@/domain/insights';
import { joinDetails } from '@/services/i18n/formatters';
import { formatMeanRating } from '@/services/i18n/ratingFormatters';
import { formatPeriod, formatSegmentCount } from '../formatters';

interface TrendFiguresProps {
  trend: EngagementTrend;
}

/** Every point of the trend chart as text, behind a disclosure button. */
export function TrendFigures({ trend }: TrendFiguresProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack gap="sm">
      <Button
        label={t(isExpanded ? 'insights.trend.hideFigures' : 'insights.trend.showFigures')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="secondary"
        isCompact
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        trend.points.map(({ date, meanRating, ratingCount }) => (
          <Row key={date} accessible gap="md" justify="space-between">
            <Text variant="caption">
              {joinDetails([formatPeriod(date, trend.period), formatSegmentCount(ratingCount)])}
            </Text>
            <Text variant="label">{formatMeanRating(meanRating)}</Text>
          </Row>
        ))}
    </Stack>
  );
}
