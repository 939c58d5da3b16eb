import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, useValidatedForm } from '@/components/form';
import { Button, Screen, ScreenFooter, ScreenScrollView, TopBar } from '@/design-system';
import { getRatingContent, ratingNoteSchema } from '@/domain/reflection';
import { saveRating } from '@/services/database/mutations/ratingMutations';
import { type RouteProps, useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';
import { AutosaveNotice } from '../components/AutosaveNotice';
import { BarrierList } from '../components/BarrierList';
import { EngagementField } from '../components/EngagementField';
import { EvidenceField } from '../components/EvidenceField';
import { SegmentHeader } from '../components/SegmentHeader';

export function SegmentReflectionScreen({ route }: RouteProps<'SegmentReflection'>): ReactElement {
  const { lessonId, segmentId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const segments = useLessonDocument(lessonId, (document) => document.segments);
  const note = useLessonDocument(
    lessonId,
    ({ ratings }) => getRatingContent(ratings, segmentId).note,
  );
  const form = useValidatedForm({ schema: ratingNoteSchema, defaultValues: { note } });
  const noteUpdate = useLessonMutation(saveRating);
  const segmentIndex = segments.findIndex(({ id }) => id === segmentId);
  const segment = segments[segmentIndex];
  const nextSegment = segments[segmentIndex + 1];
  if (!segment) throw new Error(`lessonId ${lessonId} has no segmentId ${segmentId}`);

  return (
    <Screen>
      <TopBar
        title={t('reflection.segment.position', {
          position: segmentIndex + 1,
          count: segments.length,
        })}
        onExit={() => navigation.goBack()}
      />
      <ScreenScrollView>
        <SegmentHeader segment={segment} />
        <EngagementField segment={segment} />
        <EvidenceField segment={segment} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('reflection.segment.notes')}
          placeholder={t('reflection.segment.notesPlaceholder')}
          multiline
        />
        <BarrierList lessonId={lessonId} segmentId={segmentId} />
      </ScreenScrollView>
      <ScreenFooter>
        <AutosaveNotice
          form={form}
          write={(changes) => noteUpdate.mutateAsync({ lessonId, segmentId, changes })}
        />
        {nextSegment ? (
          <Button
            label={t('reflection.segment.next')}
            onPress={() =>
              navigation.replace('SegmentReflection', { lessonId, segmentId: nextSegment.id })
            }
          />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
