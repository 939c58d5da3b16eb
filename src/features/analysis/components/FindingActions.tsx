import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MutationErrorNotice } from '@/components/MutationErrorNotice';
import { Badge, Button, Hint, Row, Stack, Text } from '@/design-system';
import type { Finding } from '@/domain/ai/analysis';
import { getBarrierDraft } from '@/domain/ai/findings';
import { setFindingState } from '@/services/database/mutations/analysisMutations';
import { useAppNavigation } from '@/state/navigation';
import { useLessonMutation } from '@/state/useLessonMutation';

interface FindingActionsProps {
  lessonId: string;
  finding: Finding;
}

export function FindingActions({ lessonId, finding }: FindingActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stateMutation = useLessonMutation(setFindingState);
  const isOpen = finding.state === 'open';

  function handleAddAsBarrier(): void {
    navigation.navigate('BarrierEditor', {
      lessonId,
      draft: getBarrierDraft(finding),
      finding: { id: finding.id, type: finding.type },
    });
  }

  if (finding.state === 'accepted') {
    return (
      <Row gap="sm" wrap>
        <Badge tone="success" icon={Check} label={t('analysis.finding.accepted')} />
        <Hint text={t('analysis.finding.acceptedHint')} />
      </Row>
    );
  }
  return (
    <Stack gap="sm">
      <MutationErrorNotice mutation={stateMutation} />
      <Row gap="sm" wrap>
        {isOpen ? (
          <Button
            label={t('analysis.finding.addAsBarrier')}
            isCompact
            onPress={handleAddAsBarrier}
            style={styles.mainAction}
          />
        ) : (
          <Text variant="label" style={styles.mainAction}>
            {t('analysis.finding.dismissed')}
          </Text>
        )}
        {/* One button serves both states, so that it keeps the screen reader's focus. */}
        <Button
          label={t(isOpen ? 'analysis.finding.dismiss' : 'analysis.finding.undo')}
          variant="text"
          isCompact
          onPress={() =>
            stateMutation.mutate({
              lessonId,
              findingId: finding.id,
              state: isOpen ? 'dismissed' : 'open',
            })
          }
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
});
