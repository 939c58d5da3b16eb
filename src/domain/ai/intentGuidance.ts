import { type Intent, INTENTS } from '../lesson';
import { getNameKey } from '../text';

interface IntentGuidance {
  /** The intent's name in prompts and responses: one word, to save tokens. */
  keyword: string;
  /** The checkpoints offered to the model for a segment with this intent. */
  checkpointIds: readonly string[];
}

const INTENT_GUIDANCE: Record<Intent, IntentGuidance> = {
  motivate: { keyword: 'hook', checkpointIds: ['7.2', '7.3', '8.1', '3.1'] },
  recall: { keyword: 'recall', checkpointIds: ['3.1', '3.4', '4.1', '8.2'] },
  explain: { keyword: 'explain', checkpointIds: ['2.1', '2.5', '1.2', '3.2'] },
  guidedPractice: { keyword: 'guided', checkpointIds: ['5.3', '8.2', '8.5', '6.4'] },
  independentPractice: { keyword: 'practice', checkpointIds: ['7.1', '8.2', '5.3', '6.3'] },
  collaborate: { keyword: 'discuss', checkpointIds: ['8.3', '8.4', '5.1', '2.3'] },
  explore: { keyword: 'explore', checkpointIds: ['7.1', '5.2', '3.3', '6.2'] },
  assess: { keyword: 'check', checkpointIds: ['6.4', '5.1', '4.1', '8.5'] },
  reflect: { keyword: 'reflect', checkpointIds: ['9.3', '6.1', '3.4', '9.2'] },
  transition: { keyword: 'break', checkpointIds: ['7.4', '6.2', '4.1', '9.2'] },
};

const GENERAL_GUIDANCE: IntentGuidance = {
  keyword: '',
  checkpointIds: ['8.1', '7.1', '2.5', '6.4'],
};

export const INTENT_KEYWORDS = INTENTS.map((intent) => INTENT_GUIDANCE[intent].keyword);

export function getIntentGuidance(intent: Intent | null): IntentGuidance {
  return intent ? INTENT_GUIDANCE[intent] : GENERAL_GUIDANCE;
}

/** Returns the intent that `text` names by its keyword or key ("guided", "Guided practice"). */
export function findIntent(text: string): Intent | null {
  const nameKey = getNameKey(text);
  const matchesIntent = (intent: Intent): boolean =>
    nameKey.startsWith(INTENT_GUIDANCE[intent].keyword) || nameKey.startsWith(intent.toLowerCase());
  return INTENTS.find(matchesIntent) ?? null;
}
