import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { ModelProgress } from '@/components/ModelProgress';
import {
  Badge,
  type BadgeTone,
  Button,
  ListGroup,
  PageTitle,
  Row,
  ScreenFooter,
  ScreenScrollView,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import type { AnalysisProgress } from '@/services/local-model/analyzeLesson';

interface AnalysisProgressViewProps {
  lessonTitle: string;
  progress: AnalysisProgress;
  canCancel: boolean;
  onCancel: () => void;
}

const STATUS_TONES = {
  done: 'success',
  failed: 'danger',
  current: 'primary',
  waiting: 'neutral',
} satisfies Record<string, BadgeTone>;

export function AnalysisProgressView({
  lessonTitle,
  progress: { segments, currentIndex, failedSegmentIds },
  canCancel,
  onCancel,
}: AnalysisProgressViewProps): ReactElement {
  const { t } = useTranslation();

  function getStatus(segmentId: string, index: number): keyof typeof STATUS_TONES {
    if (index >= currentIndex) return index === currentIndex ? 'current' : 'waiting';
    return failedSegmentIds.includes(segmentId) ? 'failed' : 'done';
  }

  return (
    <>
      <ScreenScrollView>
        <Stack gap="xs">
          <PageTitle overline={lessonTitle} title={t('analysis.progress.title')} />
          <Text variant="caption" color="textSecondary">
            {t('analysis.progress.description')}
          </Text>
        </Stack>
        <ModelProgress
          label={t('analysis.progress.segment', {
            position: currentIndex + 1,
            total: segments.length,
          })}
          fraction={currentIndex / segments.length}
        />
        <ListGroup>
          {segments.map(({ id, title, intent }, index) => {
            const status = getStatus(id, index);
            return (
              <Row key={id} accessible gap="md" style={styles.row}>
                <IntentTile intent={intent} size={36} />
                <Stack grow>
                  <Text weight="bold">{title}</Text>
                </Stack>
                <Badge
                  tone={STATUS_TONES[status]}
                  icon={status === 'done' ? Check : undefined}
                  label={t(`analysis.progress.status.${status}`)}
                />
              </Row>
            );
          })}
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={!canCancel}
          onPress={onCancel}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
