import { useTranslation } from 'react-i18next';
import type { DialogAction } from '@/design-system';
import {
  endRunAtPlannedEnd,
  getElapsedSeconds,
  isRunForgotten,
  type LessonRun,
} from '@/domain/run';
import { formatActualMinutes } from '@/services/i18n/formatters';
import { getSegmentTitle } from '../runText';
import type { EndRunAction } from './useEndRun';
import { useRunClock } from './useRunClock';
import { useRunTitles } from './useRunTitles';

export interface Prompt {
  title: string;
  message: string;
  actions: DialogAction[];
}

/** Returns the dialog content that offers to end a forgotten run, or null if `run` is not one. */
export function useForgottenRunPrompt(
  { lessonId, state }: LessonRun,
  { endRun }: EndRunAction,
): Prompt | null {
  const { t } = useTranslation();
  const titles = useRunTitles(lessonId);
  const times = useRunClock((nowMs) =>
    isRunForgotten(state, nowMs)
      ? {
          elapsed: formatActualMinutes(getElapsedSeconds(state, nowMs)),
          planned: formatActualMinutes(getElapsedSeconds(endRunAtPlannedEnd(state, nowMs), nowMs)),
        }
      : null,
  );
  if (!times) return null;

  const segment = getSegmentTitle(titles, state.segmentIndex);
  return {
    title: t('teaching.forgotten.title'),
    message: t('teaching.forgotten.message', { ...times, segment, lesson: titles.lessonTitle }),
    actions: [
      { label: t('teaching.forgotten.endAtPlannedEnd'), onPress: () => endRun('plannedEnd') },
      { label: t('teaching.forgotten.endNow'), variant: 'secondary', onPress: () => endRun('now') },
    ],
  };
}
