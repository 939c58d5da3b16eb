import type { ReactElement, ReactNode } from 'react';
import { ErrorState, Screen, ScreenScrollView, TopBar } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocumentQuery } from '@/state/useLessonDocument';

interface LessonDocumentLoaderProps {
  lessonId: string;
  isModal?: boolean;
  /** The screen. It and its descendants can call `useLessonDocument`. */
  children: ReactNode;
}

/** Shows a screen's frame, or a read error, until the lesson has loaded. */
export function LessonDocumentLoader({
  lessonId,
  isModal,
  children,
}: LessonDocumentLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const query = useLessonDocumentQuery(lessonId, () => true);
  if (query.data) return <>{children}</>;
  return (
    <Screen isModal={isModal}>
      <TopBar exitKind={isModal ? 'close' : 'back'} onExit={() => navigation.goBack()} />
      {query.isError && (
        <ScreenScrollView>
          <ErrorState onRetry={() => void query.refetch()} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
