import { memo, type ReactElement } from 'react';
import { PageTitle, Stack, Text } from '@/design-system';
import { getLessonDetails } from '@/domain/lesson';
import { formatCalendarDate, joinDetails } from '@/services/i18n/formatters';
import { useLessonDocument } from '@/state/useLessonDocument';

interface LessonTitleProps {
  lessonId: string;
}

export const LessonTitle = memo(function LessonTitle({ lessonId }: LessonTitleProps): ReactElement {
  const details = useLessonDocument(lessonId, ({ lesson }) => getLessonDetails(lesson));
  const date = formatCalendarDate(details.date, 'medium');
  return (
    <Stack gap="xs">
      <PageTitle
        overline={joinDetails([details.className, details.subject, date])}
        title={details.title}
      />
      {details.learningIntentions !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          {details.learningIntentions}
        </Text>
      )}
    </Stack>
  );
});
