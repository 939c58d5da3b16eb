import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EditorScreen } from '@/components/form';
import { Button, Row, spacing } from '@/design-system';
import { DEFAULT_TARGET_MINUTES } from '@/domain/limits';
import { createLesson } from '@/services/database/mutations/lessonMutations';
import { type RouteProps, useAppNavigation, useOpenLesson } from '@/state/navigation';
import { useLessonCreationMutation } from '@/state/useLessonMutation';
import { useToday } from '@/state/useToday';
import { LessonFields } from '../components/LessonFields';
import { useLessonEditor } from '../hooks/useLessonEditor';

export function NewLessonScreen({ route }: RouteProps<'NewLesson'>): ReactElement {
  const { mainAction } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLesson = useOpenLesson();
  const creation = useLessonCreationMutation(createLesson);
  const editor = useLessonEditor({
    title: '',
    className: '',
    subject: '',
    date: useToday(),
    learningIntentions: '',
    targetMinutes: DEFAULT_TARGET_MINUTES,
  });

  function handleCreateBlank(): void {
    editor.save((details) => creation.mutateAsync({ details, segments: [] }), openLesson);
  }

  const handleGenerate = editor.form.handleSubmit((details) =>
    navigation.navigate('AiDraft', { destination: { details } }),
  );

  const footer = (
    <Row gap="sm" wrap>
      <Button
        label={t('lessons.form.generate')}
        icon={Sparkles}
        variant={mainAction === 'generate' ? 'primary' : 'secondary'}
        onPress={() => void handleGenerate()}
        style={styles.action}
      />
      <Button
        label={t('lessons.form.createBlank')}
        variant={mainAction === 'createBlank' ? 'primary' : 'secondary'}
        onPress={handleCreateBlank}
        style={styles.action}
      />
    </Row>
  );

  return (
    <EditorScreen editor={editor} title={t('lessons.form.titles.create')} footer={footer}>
      <LessonFields form={editor.form} autoFocusField="title" />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
