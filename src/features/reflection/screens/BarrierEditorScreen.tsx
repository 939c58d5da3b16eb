import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen, useEditor } from '@/components/form';
import { Button } from '@/design-system';
import { barrierContentSchema, createBarrierContent } from '@/domain/reflection';
import { createBarrier, updateBarrier } from '@/services/database/mutations/barrierMutations';
import type { RouteProps } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';
import { BarrierFields } from '../components/BarrierFields';
import { DeleteBarrierButton } from '../components/DeleteBarrierButton';

export function BarrierEditorScreen({ route }: RouteProps<'BarrierEditor'>): ReactElement {
  const { lessonId, barrierId, draft = {}, finding } = route.params;
  const { t } = useTranslation();
  const segments = useLessonDocument(lessonId, (document) => document.segments);
  const barriers = useLessonDocument(lessonId, (document) => document.barriers);
  // Kept from the first render, so that the screen does not change while it closes after a delete.
  const [barrier] = useState(() => barriers.find(({ id }) => id === barrierId));
  const creation = useLessonMutation(createBarrier);
  const update = useLessonMutation(updateBarrier);
  const segmentIds = segments.map(({ id }) => id);
  const defaultValues = createBarrierContent(barrier ?? draft, segmentIds);
  const editor = useEditor({ schema: barrierContentSchema, defaultValues });

  function handleSave(): void {
    editor.save((content) =>
      barrier
        ? update.mutateAsync({ lessonId, barrierId: barrier.id, content })
        : creation.mutateAsync({ lessonId, content, finding }),
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(
        barrier ? 'reflection.barrierEditor.editTitle' : 'reflection.barrierEditor.addTitle',
      )}
      headerAction={barrier && <DeleteBarrierButton barrier={barrier} onDeleted={editor.close} />}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <BarrierFields
        form={editor.form}
        segments={segments}
        shouldFocusDescription={defaultValues.description === ''}
      />
    </EditorScreen>
  );
}
