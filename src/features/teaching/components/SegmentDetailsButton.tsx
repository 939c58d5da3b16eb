import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Hint, IconButton, Sheet, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { MaterialsCard } from './MaterialsCard';

interface TextCardProps {
  title: string;
  text: string;
}

function TextCard({ title, text }: TextCardProps): ReactElement {
  return (
    <Card gap="xs">
      <Text variant="item" role="heading">
        {title}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}

interface SegmentDetailsButtonProps {
  segment: Segment;
}

/** Opens the teacher notes, which must not be on a mirrored screen until the teacher asks. */
export function SegmentDetailsButton({ segment }: SegmentDetailsButtonProps): ReactElement {
  const { t } = useTranslation();
  // A transition does not change the open sheet, so it never reveals another segment's notes.
  const [openSegment, setOpenSegment] = useState<Segment | null>(null);
  const { title, teacherNotes, materials, activity } = openSegment ?? segment;
  const isEmpty = teacherNotes === '' && activity === '' && materials.length === 0;
  return (
    <>
      <IconButton
        icon={ClipboardList}
        label={t('teaching.details.open')}
        onPress={() => setOpenSegment(segment)}
      />
      {openSegment && (
        <Sheet title={title} onClose={() => setOpenSegment(null)}>
          {teacherNotes !== '' && (
            <TextCard title={t('teaching.details.teacherNotes')} text={teacherNotes} />
          )}
          {materials.length > 0 && <MaterialsCard materials={materials} />}
          {activity !== '' && <TextCard title={t('teaching.details.activity')} text={activity} />}
          {isEmpty && <Hint text={t('teaching.details.empty')} />}
        </Sheet>
      )}
    </>
  );
}
