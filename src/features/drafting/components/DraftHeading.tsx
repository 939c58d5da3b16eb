import type { ReactElement } from 'react';
import { PageTitle, Stack, Text } from '@/design-system';
import type { LessonDetails } from '@/domain/lesson';
import { formatMinutes, joinDetails } from '@/services/i18n/formatters';

interface DraftHeadingProps {
  title: string;
  details: LessonDetails;
}

export function DraftHeading({ title, details }: DraftHeadingProps): ReactElement {
  return (
    <Stack gap="xs">
      <PageTitle
        overline={joinDetails([details.className, formatMinutes(details.targetMinutes)])}
        title={title}
      />
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {details.learningIntentions}
      </Text>
    </Stack>
  );
}
