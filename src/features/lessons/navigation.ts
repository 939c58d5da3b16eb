import { withLessonDocument } from '@/components/withLessonDocument';
import type { FeatureScreens, LessonSection } from '@/state/navigation';
import { CopyLessonScreen } from './screens/CopyLessonScreen';
import { EditLessonScreen } from './screens/EditLessonScreen';
import { LessonDocumentScreen } from './screens/LessonDocumentScreen';
import { NewLessonScreen } from './screens/NewLessonScreen';

export interface LessonsRoutes {
  /** `section` is the section to scroll to. */
  LessonDocument: { lessonId: string; section?: LessonSection };
  /** `mainAction` is the button to emphasise. */
  NewLesson: { mainAction: 'createBlank' | 'generate' };
  EditLesson: { lessonId: string };
  CopyLesson: { lessonId: string };
}

export const lessonsScreens: FeatureScreens<LessonsRoutes> = {
  LessonDocument: { screen: withLessonDocument(LessonDocumentScreen) },
  NewLesson: { screen: NewLessonScreen, options: { presentation: 'modal' } },
  EditLesson: {
    screen: withLessonDocument(EditLessonScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
  CopyLesson: {
    screen: withLessonDocument(CopyLessonScreen, { isModal: true }),
    options: { presentation: 'modal' },
  },
};
