import type { ComponentType, ReactElement } from 'react';
import { LessonDocumentLoader } from './LessonDocumentLoader';

interface LessonRouteProps {
  route: { params: { lessonId: string } };
}

/** Mounts `LessonScreen` inside a `LessonDocumentLoader` for its route's `lessonId`. */
export function withLessonDocument<Props extends LessonRouteProps>(
  LessonScreen: ComponentType<Props>,
  { isModal = false } = {},
): ComponentType<Props> {
  return function LoadedLessonScreen(props: Props): ReactElement {
    return (
      <LessonDocumentLoader lessonId={props.route.params.lessonId} isModal={isModal}>
        <LessonScreen {...props} />
      </LessonDocumentLoader>
    );
  };
}
