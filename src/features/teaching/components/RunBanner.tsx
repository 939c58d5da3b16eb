import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IntentTile } from '@/components/IntentTile';
import { Icon, Pressable, radii, sizes, spacing, Stack, Text, useTheme } from '@/design-system';
import { getCountdown, type LessonRun, type RunState } from '@/domain/run';
import { useAppNavigation } from '@/state/navigation';
import { useRunStore } from '@/state/runStore';
import { useLessonDocumentQuery } from '@/state/useLessonDocument';
import { useRunClock } from '../hooks/useRunClock';
import { ChimeFlash } from './ChimeFlash';

const MAX_FONT_SCALE = 1.4;

function BannerCountdown({ state }: { state: RunState }): ReactElement {
  const { t } = useTranslation();
  const clockText = useRunClock((nowMs) => getCountdown(state, nowMs).clockText);
  return (
    <Text variant="item" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {state.pausedAt === null ? clockText : t('teaching.paused')}
    </Text>
  );
}

function BannerButton({ run: { lessonId, state } }: { run: LessonRun }): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const navigation = useAppNavigation();
  const { data } = useLessonDocumentQuery(lessonId, ({ lesson, segments }) => ({
    lessonTitle: lesson.title,
    segments,
  }));
  const segment = data?.segments[state.segmentIndex];
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <Pressable
      aria-label={[t('teaching.bannerLabel'), data?.lessonTitle, segment?.title]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('LiveTeach')}
      style={[styles.button, { backgroundColor: colors.primary, boxShadow: shadows.card }]}
    >
      <IntentTile intent={segment?.intent ?? null} size={38} />
      <Stack grow>
        <Text weight="heavy" color="onPrimary" {...textProps}>
          {segment?.title ?? t('teaching.returnToLesson')}
        </Text>
        <Text variant="badge" color="onPrimary" {...textProps}>
          {data?.lessonTitle}
        </Text>
      </Stack>
      <BannerCountdown state={state} />
      <Icon icon={ChevronUp} color="onPrimary" />
      <ChimeFlash borderRadius={radii.card} />
    </Pressable>
  );
}

interface RunBannerProps {
  /** Adds space for the home indicator. */
  isAtScreenBottom?: boolean;
}

/** Leads back to Live teach while a run is unfinished. */
export function RunBanner({ isAtScreenBottom = false }: RunBannerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const run = useRunStore(({ activeRun }) => activeRun);
  if (!run) return null;
  return (
    <View style={[styles.banner, isAtScreenBottom && { marginBottom: insets.bottom }]}>
      <BannerButton run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
