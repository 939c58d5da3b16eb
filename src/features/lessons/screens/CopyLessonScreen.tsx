import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/form';
import { Button, Hint } from '@/design-system';
import { getCopyDetails } from '@/domain/lesson';
import { copyLesson } from '@/services/database/mutations/lessonMutations';
import { type RouteProps, useOpenLesson } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonCreationMutation } from '@/state/useLessonMutation';
import { useToday } from '@/state/useToday';
import { LessonFields } from '../components/LessonFields';
import { useLessonEditor } from '../hooks/useLessonEditor';

export function CopyLessonScreen({ route }: RouteProps<'CopyLesson'>): ReactElement {
  const sourceLessonId = route.params.lessonId;
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const today = useToday();
  const copy = useLessonCreationMutation(copyLesson);
  const editor = useLessonEditor(
    useLessonDocument(sourceLessonId, ({ lesson }) => getCopyDetails(lesson, today)),
  );

  function handleCopy(): void {
    editor.save((details) => copy.mutateAsync({ sourceLessonId, details }), openLesson);
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('lessons.form.titles.copy')}
      footer={<Button label={t('lessons.form.createCopy')} onPress={handleCopy} />}
    >
      <Hint text={t('lessons.form.copyHint')} icon={Copy} />
      <LessonFields form={editor.form} autoFocusField="className" />
    </EditorScreen>
  );
}
