import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Hint,
  ListGroup,
  Row,
  Screen,
  ScreenScrollView,
  SectionHeading,
  spacing,
  Stack,
  Text,
  TopBar,
} from '@/design-system';
import { getCheckpointPath } from '@/domain/udl';
import { type RouteProps, useAppNavigation } from '@/state/navigation';
import { CheckpointRow } from '../components/CheckpointRow';
import { GuidelinesAttribution } from '../components/GuidelinesAttribution';
import { PrincipleCard } from '../components/PrincipleCard';

export function CheckpointDetailScreen({ route }: RouteProps<'CheckpointDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { principle, guideline, checkpoint } = getCheckpointPath(route.params.checkpointId);
  return (
    <Screen>
      <TopBar
        title={t('guidelines.detail.title', { id: checkpoint.id })}
        onExit={() => navigation.goBack()}
      />
      <ScreenScrollView>
        <PrincipleCard principle={principle}>
          <Stack gap="xs" style={styles.block}>
            <Text variant="overline" color="textSecondary">
              {guideline.title}
            </Text>
            <Text variant="heading" role="heading">
              {checkpoint.title}
            </Text>
            <Hint text={t('guidelines.detail.castText')} />
          </Stack>
        </PrincipleCard>
        <Stack gap="xs">
          <SectionHeading
            title={t('guidelines.detail.description')}
            detail={t('guidelines.detail.ownText')}
          />
          <Text>{checkpoint.description}</Text>
        </Stack>
        <Stack gap="sm">
          <SectionHeading
            title={t('guidelines.detail.strategies')}
            detail={t('guidelines.detail.ownText')}
          />
          <ListGroup>
            {checkpoint.strategies.map((strategy, index) => (
              <Row key={strategy} accessible gap="md" align="flex-start" style={styles.block}>
                <Badge label={String(index + 1)} tone="primary" />
                <Text>{strategy}</Text>
              </Row>
            ))}
          </ListGroup>
        </Stack>
        <ListGroup title={t('guidelines.detail.related', { guideline: guideline.title })}>
          {guideline.checkpoints
            .filter(({ id }) => id !== checkpoint.id)
            .map((related) => (
              <CheckpointRow
                key={related.id}
                checkpoint={related}
                onPress={() => navigation.replace('CheckpointDetail', { checkpointId: related.id })}
              />
            ))}
        </ListGroup>
        <GuidelinesAttribution />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.md },
});
