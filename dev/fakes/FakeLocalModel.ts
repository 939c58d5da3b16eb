import type { LocalModel } from '@/services/local-model/LocalModel';

export const FAKE_MODEL_MODES = ['canned', 'unavailable', 'slow', 'malformed'] as const;
export type FakeModelMode = (typeof FAKE_MODEL_MODES)[number];

export class FakeLocalModel implements LocalModel {
  constructor(public mode: FakeModelMode = 'canned') {}

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.mode !== 'unavailable');
  }

  generate(): Promise<string> {
    return Promise.reject(new Error('generate is not implemented'));
  }
}
