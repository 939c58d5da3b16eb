import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '@/design-system';
import { formatCalendarDate } from '@/services/i18n/formatters';
import { useLessonDocument } from '@/state/useLessonDocument';
import { usePreviousActionStepQuery } from '../hooks/usePreviousActionStepQuery';

interface PreviousStepCardProps {
  lessonId: string;
}

/** Shows, in a draft, the next step from its class's previous lesson. */
export function PreviousStepCard({ lessonId }: PreviousStepCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { className, date, isDraft } = useLessonDocument(lessonId, ({ lesson }) => ({
    className: lesson.className,
    date: lesson.date,
    isDraft: lesson.status === 'draft',
  }));
  const previous = usePreviousActionStepQuery({ className, date }).data;
  if (!isDraft || !previous) return null;
  return (
    <Card accessible background="primaryContainer" gap="xs">
      <Row gap="xs">
        <Icon icon={CornerDownRight} size={15} color="primary" />
        <Text variant="overline" color="primary">
          {t('lessons.document.previousStep', { className })}
        </Text>
      </Row>
      <Text weight="bold">{previous.actionStep}</Text>
      <Text variant="caption" color="textSecondary">
        {t('lessons.document.previousStepSource', {
          title: previous.title,
          date: formatCalendarDate(previous.date, 'short'),
        })}
      </Text>
    </Card>
  );
}
