import type { LucideIcon } from 'lucide-react-native';
import Construction from 'lucide-react-native/icons/construction';
import Eye from 'lucide-react-native/icons/eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, Stack, Text } from '@/design-system';
import type { Finding, FindingType } from '@/domain/ai/analysis';
import type { Segment } from '@/domain/lesson';
import { FindingActions } from './FindingActions';
import { SuggestionCard } from './SuggestionCard';

interface FindingCardProps {
  lessonId: string;
  finding: Finding;
  /** Undefined if the finding's segment has been deleted. */
  segment: Segment | undefined;
}

const TYPE_ICONS: Record<FindingType, LucideIcon> = { barrier: Construction, illusion: Eye };

export function FindingCard({ lessonId, finding, segment }: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const isDismissed = finding.state === 'dismissed';
  return (
    <Card gap="md">
      <Row gap="sm" justify="space-between" wrap>
        <Badge
          tone={isDismissed ? 'neutral' : 'primary'}
          icon={TYPE_ICONS[finding.type]}
          label={t(`common.findingType.${finding.type}`)}
        />
        <Badge icon={Sparkles} label={t('analysis.finding.aiMark')} />
      </Row>
      <Stack gap="xs">
        <Text variant="caption" weight="bold" color="textSecondary" role="heading">
          {segment?.title ?? t('analysis.finding.deletedSegment')}
        </Text>
        <Text
          variant={isDismissed ? 'caption' : 'item'}
          color={isDismissed ? 'textSecondary' : 'textPrimary'}
        >
          {finding.explanation}
        </Text>
      </Stack>
      {!isDismissed &&
        finding.suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.checkpointId} suggestion={suggestion} />
        ))}
      <FindingActions lessonId={lessonId} finding={finding} />
    </Card>
  );
}
