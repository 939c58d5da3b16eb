import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, ListGroup, ListRow, SectionHeading, Stack } from '@/design-system';
import { getQuickChecks } from '@/domain/reflection';
import { useLessonDocument } from '@/state/useLessonDocument';
import { QuickCheckCard } from './QuickCheckCard';

interface QuickCheckListProps {
  lessonId: string;
}

/** The lesson's quick checks under their own heading. They need no model. */
export function QuickCheckList({ lessonId }: QuickCheckListProps): ReactElement {
  const { t } = useTranslation();
  const checks = useLessonDocument(lessonId, getQuickChecks);
  return (
    <Stack gap="md">
      <Stack>
        <SectionHeading title={t('reflection.checks.title')} />
        <Hint text={t('reflection.checks.source')} />
      </Stack>
      {checks.map((check) => (
        <QuickCheckCard key={check.kind} lessonId={lessonId} check={check} />
      ))}
      {checks.length === 0 && (
        <ListGroup>
          <ListRow
            icon={ListChecks}
            title={t('reflection.checks.emptyTitle')}
            description={t('reflection.checks.emptyMessage')}
          />
        </ListGroup>
      )}
    </Stack>
  );
}
