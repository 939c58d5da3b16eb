import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GanttStrip } from '@/components/GanttStrip';
import {
  Button,
  ErrorNotice,
  Hint,
  Row,
  ScreenFooter,
  ScreenScrollView,
  Stack,
  useAnnouncement,
} from '@/design-system';
import type { LessonDetails, SegmentContent } from '@/domain/lesson';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import type { SaveDraftInput } from '@/services/database/mutations/saveDraft';
import { AcceptDraftDialog } from './AcceptDraftDialog';
import { DraftHeading } from './DraftHeading';
import { DraftSegmentCard } from './DraftSegmentCard';
import { DraftSegmentDetails } from './DraftSegmentDetails';

interface DraftPreviewProps {
  details: LessonDetails;
  segments: readonly SegmentContent[];
  storedSegmentCount: number;
  hasGenerationFailed: boolean;
  hasSaveFailed: boolean;
  onAccept: (mode: SaveDraftInput['mode']) => void;
  onRegenerate: () => void;
  onCancel: () => void;
}

export function DraftPreview({
  details,
  segments,
  storedSegmentCount,
  hasGenerationFailed,
  hasSaveFailed,
  onAccept,
  onRegenerate,
  onCancel,
}: DraftPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t('drafting.preview.title');
  useAnnouncement(hasGenerationFailed ? undefined : title);

  function handleAccept(): void {
    if (storedSegmentCount > 0) setIsDialogOpen(true);
    else onAccept('append');
  }

  return (
    <>
      <ScreenScrollView>
        <Stack gap="md">
          <DraftHeading title={title} details={details} />
          <GanttStrip segments={segments} height={36} />
          <Hint icon={Sparkles} text={t('drafting.preview.caution')} />
          {segments.map((segment, index) => (
            <DraftSegmentCard key={index} segment={segment}>
              <DraftSegmentDetails segment={segment} />
            </DraftSegmentCard>
          ))}
        </Stack>
      </ScreenScrollView>
      <ScreenFooter>
        {hasGenerationFailed && <ErrorNotice message={t('drafting.failed')} />}
        {hasSaveFailed && !isDialogOpen && <ErrorNotice message={t('drafting.saveFailed')} />}
        <Button label={t('drafting.preview.accept')} icon={Check} onPress={handleAccept} />
        <Row gap="sm" wrap>
          <Button
            label={t('drafting.preview.regenerate')}
            icon={RefreshCw}
            variant="secondary"
            isCompact
            onPress={onRegenerate}
            style={styles.action}
          />
          <Button
            label={t('common.cancel')}
            variant="text"
            isCompact
            onPress={onCancel}
            style={styles.action}
          />
        </Row>
      </ScreenFooter>
      {isDialogOpen && (
        <AcceptDraftDialog
          storedSegmentCount={storedSegmentCount}
          canAppend={storedSegmentCount + segments.length <= MAX_SEGMENT_COUNT}
          hasSaveFailed={hasSaveFailed}
          onAccept={onAccept}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
