import ListEnd from 'lucide-react-native/icons/list-end';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GanttStrip } from '@/components/GanttStrip';
import {
  Button,
  Card,
  ErrorNotice,
  Hint,
  PageTitle,
  radii,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  spacing,
  Stack,
  Text,
  TopBar,
} from '@/design-system';
import { getTotalPlannedMinutes } from '@/domain/lesson';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { savePlan } from '@/services/database/mutations/savePlan';
import { formatMinutes, joinDetails } from '@/services/i18n/formatters';
import { type RouteProps, useAppNavigation, useOpenLesson } from '@/state/navigation';
import { useLessonCreationMutation } from '@/state/useLessonMutation';
import { useOneTimeAction } from '@/state/useOneTimeAction';
import { TemplateSegmentCard } from '../components/TemplateSegmentCard';
import { useTemplateSegments } from '../hooks/useTemplateSegments';

export function TemplatePreviewScreen({ route }: RouteProps<'TemplatePreview'>): ReactElement {
  const { template, target } = route.params;
  const { destination, targetMinutes, storedSegmentCount } = target;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLesson = useOpenLesson();
  const saving = useLessonCreationMutation(savePlan);
  const saveAction = useOneTimeAction();
  const segments = useTemplateSegments(template, targetMinutes);
  const exceedsSegmentLimit = storedSegmentCount + segments.length > MAX_SEGMENT_COUNT;
  const overline = joinDetails([
    t('common.segmentCount', { count: segments.length }),
    formatMinutes(getTotalPlannedMinutes(segments)),
  ]);

  function handleUse(): void {
    saveAction.run(() => saving.mutateAsync({ destination, segments, mode: 'append' }), openLesson);
  }

  return (
    <Screen isModal>
      <TopBar onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        <Stack gap="xs">
          <PageTitle overline={overline} title={t(`templates.lessons.${template.id}.name`)} />
          <Text color="textSecondary">{t(`templates.lessons.${template.id}.description`)}</Text>
        </Stack>
        {!exceedsSegmentLimit && storedSegmentCount > 0 && (
          <Card background="primaryContainer" style={styles.notice}>
            <Hint icon={ListEnd} text={t('templates.appendHint', { count: storedSegmentCount })} />
          </Card>
        )}
        <GanttStrip segments={segments} height={44} />
        <Stack gap="md">
          {segments.map((segment) => (
            <TemplateSegmentCard key={segment.title} segment={segment} />
          ))}
        </Stack>
      </ScreenScrollView>
      <ScreenFooter>
        {saveAction.hasFailed && <ErrorNotice message={t('templates.saveFailed')} />}
        {exceedsSegmentLimit && (
          <ErrorNotice message={t('templates.planFull', { max: MAX_SEGMENT_COUNT })} />
        )}
        <Button label={t('templates.use')} disabled={exceedsSegmentLimit} onPress={handleUse} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
});
