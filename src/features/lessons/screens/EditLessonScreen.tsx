import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/form';
import { Button } from '@/design-system';
import { getLessonDetails } from '@/domain/lesson';
import { updateLesson } from '@/services/database/mutations/lessonMutations';
import type { RouteProps } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';
import { LessonFields } from '../components/LessonFields';
import { useLessonEditor } from '../hooks/useLessonEditor';

export function EditLessonScreen({ route }: RouteProps<'EditLesson'>): ReactElement {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const update = useLessonMutation(updateLesson);
  const editor = useLessonEditor(
    useLessonDocument(lessonId, ({ lesson }) => getLessonDetails(lesson)),
  );

  function handleSave(): void {
    editor.save((changes) => update.mutateAsync({ lessonId, changes }));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('lessons.form.titles.edit')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <LessonFields form={editor.form} />
    </EditorScreen>
  );
}
