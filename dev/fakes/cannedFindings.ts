import type { FindingContent } from '@/domain/ai/findings';
import { readPromptField } from './readPromptField';

type CannedFinding = Omit<FindingContent, 'segmentId'>;

const LONG_SEGMENT_MINUTES = 10;
const LONG_OVERRUN_MINUTES = 3;

function selectFinding(prompt: string): CannedFinding | null {
  const time = readPromptField(prompt, 'Time');
  const minutes = Number((/took (\d+)/.exec(time) ?? /planned (\d+)/.exec(time))?.[1]);
  const overrunMinutes = Number(/(\d+) minutes over/.exec(time)?.[1] ?? 0);
  const rating = Number.parseInt(readPromptField(prompt, 'Engagement'), 10);
  const hasEvidence = readPromptField(prompt, 'Learning').includes('most');
  const isExplanation = readPromptField(prompt, 'Segment intent') === 'explain';
  const isLong = minutes >= LONG_SEGMENT_MINUTES;

  if (rating <= 2 && isExplanation) {
    return {
      type: 'barrier',
      explanation: `Engagement fell during a ${minutes}-minute talk. Were the new words in the way?`,
      suggestions: [
        { checkpointId: '2.1', strategy: 'Give out three picture cards for the key terms first.' },
      ],
    };
  }
  if (rating <= 2) {
    return {
      type: 'barrier',
      explanation: `Engagement was ${rating} of 5 in “${readPromptField(prompt, 'Segment')}”. Did every student have a way into the task?`,
      suggestions: [
        { checkpointId: '8.2', strategy: 'Offer two starting points, and a hint card for each.' },
        { checkpointId: '7.2', strategy: "Open with an example from the students' own week." },
      ],
    };
  }
  if (rating >= 4 && isLong && !hasEvidence) {
    return {
      type: 'illusion',
      explanation: `The class was ${rating === 5 ? 'highly ' : ''}engaged for ${minutes} minutes. What showed that they could explain what they did?`,
      suggestions: [
        {
          checkpointId: '6.4',
          strategy: 'Stop halfway. Each group sketches its thinking on a whiteboard.',
        },
      ],
    };
  }
  if (overrunMinutes >= LONG_OVERRUN_MINUTES) {
    return {
      type: 'barrier',
      explanation: `This took ${minutes} minutes, ${overrunMinutes} more than planned. Which step needed the extra time, and for whom?`,
      suggestions: [
        { checkpointId: '6.2', strategy: 'Put the steps on the board, with a time for each.' },
      ],
    };
  }
  if (isExplanation && isLong && Number.isNaN(rating)) {
    return {
      type: 'illusion',
      explanation: `Students listen for ${minutes} minutes here. What would show you that they are following?`,
      suggestions: [
        {
          checkpointId: '6.4',
          strategy: 'Pause twice for a question that everyone answers on a whiteboard.',
        },
      ],
    };
  }
  return null;
}

/** Returns a finding that quotes the figures in `prompt`, or none for an unremarkable segment. */
export function getCannedFindings(prompt: string): unknown {
  const finding = selectFinding(prompt);
  return { findings: finding ? [finding] : [] };
}
