import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlanTotalBar } from '@/components/PlanTotalBar';
import {
  Button,
  ErrorNotice,
  Hint,
  PageTitle,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  spacing,
  Stack,
  Text,
  TopBar,
} from '@/design-system';
import { createSegmentContent, getTotalPlannedMinutes } from '@/domain/lesson';
import type { ParsedSegment } from '@/domain/plan-import';
import { savePlan } from '@/services/database/mutations/savePlan';
import { type RouteProps, useAppNavigation, useOpenLesson } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonCreationMutation } from '@/state/useLessonMutation';
import { useOneTimeAction } from '@/state/useOneTimeAction';
import { ParsedSegmentCard } from '../components/ParsedSegmentCard';
import { UnusedLines } from '../components/UnusedLines';

export function PastePreviewScreen({ route }: RouteProps<'PastePreview'>): ReactElement {
  const { lessonId, plan } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLesson = useOpenLesson();
  const targetMinutes = useLessonDocument(lessonId, ({ lesson }) => lesson.targetMinutes);
  const saving = useLessonCreationMutation(savePlan);
  const saveAction = useOneTimeAction();
  const [excludedSegments, setExcludedSegments] = useState<ParsedSegment[]>([]);
  const selectedSegments = plan.segments.filter((segment) => !excludedSegments.includes(segment));
  const selectedCount = selectedSegments.length;
  const unusedCount = plan.unusedLines.length;

  const handleToggle = useCallback((segment: ParsedSegment) => {
    setExcludedSegments((segments) =>
      segments.includes(segment)
        ? segments.filter((other) => other !== segment)
        : [...segments, segment],
    );
  }, []);

  function handleAdd(): void {
    const segments = selectedSegments.map(({ title, plannedMinutes, activity }) =>
      createSegmentContent({ title, plannedMinutes, activity }),
    );
    saveAction.run(
      () => saving.mutateAsync({ destination: { lessonId }, segments, mode: 'append' }),
      openLesson,
    );
  }

  return (
    <Screen isModal>
      <TopBar onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        <Stack gap="xs">
          <PageTitle
            overline={t('planImport.preview.foundCount', { count: plan.segments.length })}
            title={t('planImport.preview.title')}
          />
          <Text color="textSecondary">{t('planImport.preview.introduction')}</Text>
        </Stack>
        {unusedCount > 0 && (
          <Hint icon={Info} text={t('planImport.preview.unusedCount', { count: unusedCount })} />
        )}
        <Stack gap="sm">
          {plan.segments.map((segment, index) => (
            <ParsedSegmentCard
              key={index}
              segment={segment}
              isSelected={!excludedSegments.includes(segment)}
              onToggle={handleToggle}
            />
          ))}
        </Stack>
        {unusedCount > 0 && <UnusedLines lines={plan.unusedLines} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Stack style={styles.totalBar}>
          <PlanTotalBar
            totalMinutes={getTotalPlannedMinutes(selectedSegments)}
            targetMinutes={targetMinutes}
          />
        </Stack>
        {saveAction.hasFailed && <ErrorNotice message={t('common.errors.saveFailed')} />}
        <Button
          label={
            selectedCount === 0
              ? t('planImport.preview.noneTicked')
              : t('planImport.preview.add', { count: selectedCount })
          }
          disabled={selectedCount === 0}
          onPress={handleAdd}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totalBar: { paddingBottom: spacing.sm },
});
