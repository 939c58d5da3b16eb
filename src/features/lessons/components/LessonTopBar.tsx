import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, spacing, TopBar } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocumentQuery } from '@/state/useLessonDocument';
import { LessonMenu } from './LessonMenu';
import { StatusBadge } from './StatusBadge';

interface LessonTopBarProps {
  lessonId: string;
  /** True once the large title has scrolled out of view. */
  hasTitle: boolean;
}

export function LessonTopBar({ lessonId, hasTitle }: LessonTopBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useLessonDocumentQuery(lessonId, ({ lesson: { title, status } }) => ({
    title,
    status,
  }));
  if (!query.data) return null;
  const { title, status } = query.data;
  return (
    <>
      <TopBar title={hasTitle ? title : undefined} onExit={() => navigation.goBack()}>
        {!hasTitle && <StatusBadge status={status} />}
        <LessonMenu lessonId={lessonId} title={title} />
      </TopBar>
      {query.isError && (
        <View style={{ paddingHorizontal: spacing.gutter }}>
          <ErrorNotice
            message={t('lessons.document.refreshFailed')}
            onRetry={() => void query.refetch()}
          />
        </View>
      )}
    </>
  );
}
