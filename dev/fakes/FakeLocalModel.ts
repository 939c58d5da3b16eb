import type { GenerateOptions, LocalModel } from '@/services/local-model/LocalModel';
import { ModelUnavailableError } from '@/services/local-model/modelErrors';
import { getCannedFindings } from './cannedFindings';
import { getCannedOutline, getCannedSegment } from './cannedLessons';

export const FAKE_MODEL_MODES = ['canned', 'unavailable', 'slow', 'malformed'] as const;
export type FakeModelMode = (typeof FAKE_MODEL_MODES)[number];

export const SLOW_RESPONSE_MS = 4000;

/** By the title of the request's schema. */
const CANNED_RESPONSES: Record<string, (prompt: string) => unknown> = {
  LessonOutline: getCannedOutline,
  SegmentContent: getCannedSegment,
  SegmentFindings: getCannedFindings,
};

/** Like Apple's model it ignores the abort signal, so a slow response arrives after Cancel. */
export class FakeLocalModel implements LocalModel {
  readonly name = 'Stand-in with canned responses';

  constructor(public mode: FakeModelMode = 'canned') {}

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.mode !== 'unavailable');
  }

  async generate(prompt: string, { schema }: GenerateOptions = {}): Promise<string> {
    if (this.mode === 'unavailable') throw new ModelUnavailableError(this.name);
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    const getResponse = CANNED_RESPONSES[schema?.title ?? 'LessonOutline'];
    if (!getResponse) throw new Error(`schema.title ${schema?.title} has no canned response`);
    const responseText = JSON.stringify(getResponse(prompt));
    return this.mode === 'malformed' ? responseText.slice(0, -2) : responseText;
  }
}
