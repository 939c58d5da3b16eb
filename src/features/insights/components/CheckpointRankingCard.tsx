import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { PRINCIPLE_COLORS } from '@/components/principleColors';
import { Hint, SegmentedControl, Stack, Text, useTheme } from '@/design-system';
import { CHECKPOINT_SOURCES, type CheckpointSource, type Insights } from '@/domain/insights';
import { Bar } from './Bar';
import { ChartCard } from './ChartCard';

interface CheckpointRankingCardProps {
  rankings: Insights['checkpointRankings'];
}

export function CheckpointRankingCard({ rankings }: CheckpointRankingCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [source, setSource] = useState<CheckpointSource>('barriers');
  const { recordCount, entries } = rankings[source];
  const highestCount = entries[0]?.count ?? 0;
  const isEmpty = highestCount === 0;
  return (
    <ChartCard
      title={t('insights.checkpoints.title')}
      sampleSize={
        isEmpty ? undefined : t(`insights.checkpoints.sampleSize.${source}`, { count: recordCount })
      }
    >
      <SegmentedControl
        label={t('insights.checkpoints.sourceLabel')}
        optionRole="radio"
        options={CHECKPOINT_SOURCES.map((value) => ({
          value,
          label: t(`insights.checkpoints.sources.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      {isEmpty && <Hint text={t(`insights.checkpoints.empty.${source}`)} />}
      {entries.map(({ checkpoint, count }) => {
        const countText = t('insights.checkpoints.count', { count });
        return (
          <Stack
            key={checkpoint.id}
            accessible
            role="img"
            aria-label={`${checkpoint.id} ${checkpoint.title}, ${countText}`}
            gap="xs"
          >
            <CheckpointLabel checkpoint={checkpoint} />
            <Bar
              fraction={count / highestCount}
              color={colors[PRINCIPLE_COLORS[checkpoint.principle]]}
            />
            <Text variant="label" color="textSecondary">
              {countText}
            </Text>
          </Stack>
        );
      })}
    </ChartCard>
  );
}
