import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListGroup, ListRow, Sheet } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useIsLessonRunning } from '@/state/runStore';
import { DeleteLessonDialog } from './DeleteLessonDialog';

interface LessonMenuProps {
  lessonId: string;
  title: string;
}

export function LessonMenu({ lessonId, title }: LessonMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRunning = useIsLessonRunning(lessonId);
  const [view, setView] = useState<'closed' | 'menu' | 'deleteDialog'>('closed');

  function createPressHandler(navigate: () => void): () => void {
    return () => {
      setView('closed');
      navigate();
    };
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('lessons.document.options')}
        onPress={() => setView('menu')}
      />
      {view !== 'closed' && (
        <Sheet title={title} onClose={() => setView('closed')}>
          <ListGroup>
            <ListRow
              icon={Pencil}
              title={t('lessons.document.editDetails')}
              onPress={createPressHandler(() => navigation.navigate('EditLesson', { lessonId }))}
            />
            <ListRow
              icon={Copy}
              title={t('lessons.document.copy')}
              onPress={createPressHandler(() => navigation.navigate('CopyLesson', { lessonId }))}
            />
            {!isRunning && (
              <ListRow
                icon={Sparkles}
                title={t('lessons.document.draftWithAi')}
                onPress={createPressHandler(() =>
                  navigation.navigate('AiDraft', { destination: { lessonId } }),
                )}
              />
            )}
            <ListRow
              icon={Trash}
              title={t('lessons.document.delete')}
              isDestructive
              onPress={() => setView('deleteDialog')}
            />
          </ListGroup>
          {view === 'deleteDialog' && (
            <DeleteLessonDialog
              lesson={{ id: lessonId, title }}
              onDeleted={createPressHandler(() => navigation.goBack())}
              onCancel={() => setView('menu')}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
