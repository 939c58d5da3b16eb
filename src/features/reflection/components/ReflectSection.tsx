import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, SectionHeading, Stack } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { BarrierList } from './BarrierList';
import { QuickCheckList } from './QuickCheckList';
import { RatingList } from './RatingList';
import { StatisticsCard } from './StatisticsCard';
import { SummaryCard } from './SummaryCard';

interface ReflectSectionProps {
  lessonId: string;
}

/** Each part selects its own data, so that a rating re-renders only the parts that it changes. */
export function ReflectSection({ lessonId }: ReflectSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTaught, hasSegments } = useLessonDocument(lessonId, ({ run, segments }) => ({
    isTaught: run !== null,
    hasSegments: segments.length > 0,
  }));
  return (
    <Stack gap="xl">
      <Stack gap="md">
        <SectionHeading title={t('reflection.title')} />
        {isTaught ? (
          <StatisticsCard lessonId={lessonId} />
        ) : (
          <ListGroup>
            <ListRow
              icon={Lightbulb}
              title={t('reflection.untaughtTitle')}
              description={t('reflection.untaughtMessage')}
            />
          </ListGroup>
        )}
      </Stack>
      {isTaught && <RatingList lessonId={lessonId} />}
      {hasSegments && <QuickCheckList lessonId={lessonId} />}
      <BarrierList lessonId={lessonId} />
      {isTaught && (
        <Stack gap="md">
          <SectionHeading title={t('reflection.summary.title')} />
          <SummaryCard lessonId={lessonId} field="strengthsSummary" />
          <SummaryCard lessonId={lessonId} field="actionStep" />
        </Stack>
      )}
      <Stack gap="sm">
        <Button
          label={t('reflection.analyse')}
          icon={Sparkles}
          variant="secondary"
          onPress={() => navigation.navigate('Analysis', { lessonId })}
        />
        <Button
          label={t('reflection.exportReport')}
          icon={FileText}
          variant={isTaught ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('ReportPreview', { lessonId })}
        />
      </Stack>
    </Stack>
  );
}
