import ChevronRight from 'lucide-react-native/icons/chevron-right';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { MutationErrorNotice } from '@/components/MutationErrorNotice';
import { SelectionMark } from '@/components/SelectionMark';
import { Hint, Icon, Pressable, Row, sizes, spacing, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { getSegmentCoverage } from '@/domain/reflection';
import { getEngagementLabel } from '@/services/i18n/ratingFormatters';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useSegmentRating } from '../hooks/useSegmentRating';
import { RatingScale } from './RatingScale';

interface RatingRowProps {
  segment: Segment;
}

/** Reads its own rating, so that a tap re-renders no other row. */
export function RatingRow({ segment }: RatingRowProps): ReactElement {
  const { id: segmentId, lessonId, title, intent } = segment;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { content, saveChanges, mutation } = useSegmentRating(lessonId, segmentId);
  const isUnreached = useLessonDocument(
    lessonId,
    (document) => getSegmentCoverage(document, segmentId) === 'unreached',
  );
  const { rating, note, isSkipped } = content;
  const status = getEngagementLabel(content);

  return (
    <Stack style={styles.container}>
      <Pressable
        aria-label={t('reflection.ratings.openDetail', { title, status })}
        accessibilityHint={t('reflection.ratings.openDetailHint')}
        onPress={() => navigation.navigate('SegmentReflection', { lessonId, segmentId })}
        style={styles.control}
      >
        <IntentTile intent={intent} size={30} />
        <Row grow justify="space-between" wrap style={styles.heading}>
          <Text weight="heavy">{title}</Text>
          <Row gap="xs" style={styles.status}>
            {note !== '' && <Icon icon={StickyNote} size={15} color="textSecondary" />}
            <Text variant="caption" color="textSecondary">
              {status}
            </Text>
          </Row>
        </Row>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Pressable>
      <Stack gap="xs">
        <RatingScale
          segmentTitle={title}
          rating={rating}
          onChange={(value) => saveChanges({ rating: value })}
        />
        {isUnreached && (
          <Pressable
            role="checkbox"
            aria-checked={isSkipped}
            aria-label={t('reflection.ratings.skip', { title })}
            accessibilityHint={t('reflection.ratings.unreached')}
            onPress={() => saveChanges({ isSkipped: !isSkipped })}
            style={styles.control}
          >
            <SelectionMark isSelected={isSkipped} />
            <Text variant="label" style={styles.skipLabel}>
              {t('common.notTaught')}
            </Text>
            <Hint text={t('reflection.ratings.unreached')} />
          </Pressable>
        )}
        <MutationErrorNotice mutation={mutation} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.md },
  control: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  heading: { columnGap: spacing.sm },
  status: { flexShrink: 1 },
  skipLabel: { flex: 1 },
});
