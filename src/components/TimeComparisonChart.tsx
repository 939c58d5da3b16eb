import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '@/design-system';
import { getTotalPlannedMinutes } from '@/domain/lesson';
import type { TimeComparison } from '@/domain/reflection';
import { SECONDS_PER_MINUTE } from '@/domain/time';
import { formatActualMinutes, formatMinutes } from '@/services/i18n/formatters';
import { GanttStrip } from './GanttStrip';

interface TimeComparisonChartProps {
  comparison: TimeComparison;
}

const STRIP_HEIGHT = 18;

export function TimeComparisonChart({ comparison }: TimeComparisonChartProps): ReactElement {
  const { t } = useTranslation();
  const { planned, actual, scaleMinutes } = comparison;
  const isTimed = actual.length > 0;
  const label = t('common.plannedAgainstActual', {
    planned: formatMinutes(getTotalPlannedMinutes(planned)),
    actual: isTimed
      ? formatActualMinutes(getTotalPlannedMinutes(actual) * SECONDS_PER_MINUTE)
      : t('common.notTimed'),
  });
  return (
    <Row accessible role="img" aria-label={label} gap="md" align="stretch">
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary">
          {t('common.planned')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.actual')}
        </Text>
      </Stack>
      <Stack grow gap="xs" justify="space-around">
        <GanttStrip segments={planned} height={STRIP_HEIGHT} scaleMinutes={scaleMinutes} />
        {isTimed ? (
          <GanttStrip segments={actual} height={STRIP_HEIGHT} scaleMinutes={scaleMinutes} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('common.notTimed')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
