import type { AppleFoundationModels } from '@react-native-ai/apple';
import { MAX_RESPONSE_TOKENS } from '@/domain/ai/tokenBudget';
import type { GenerateOptions, LocalModel } from './LocalModel';
import { ModelUnavailableError } from './modelErrors';

export type AppleNativeModule = Pick<typeof AppleFoundationModels, 'isAvailable' | 'generateText'>;

/** Without `topK` the native module samples greedily, so a repeated prompt repeats its response. */
const SAMPLING_OPTIONS = { topK: 40, temperature: 0.7 };
/** Stops a non-terminating response before it overflows the context, and allows for a verbose one. */
const MAX_GENERATED_TOKENS = 2 * MAX_RESPONSE_TOKENS;

function isUnavailableRejection(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'MODEL_UNAVAILABLE';
}

/** Apple Foundation Models, through `@react-native-ai/apple`. A call cannot be cancelled. */
export class AppleLocalModel implements LocalModel {
  readonly name = 'Apple Intelligence';

  constructor(private readonly findNativeModule: () => AppleNativeModule | null) {}

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.findNativeModule()?.isAvailable() ?? false);
  }

  async generate(prompt: string, { schema }: GenerateOptions = {}): Promise<string> {
    const nativeModule = this.findNativeModule();
    // Before iOS 26, `generateText` rejects with the same code as a failed generation.
    if (!nativeModule?.isAvailable()) throw new ModelUnavailableError(this.name);
    try {
      const parts = await nativeModule.generateText([{ role: 'user', content: prompt }], {
        ...SAMPLING_OPTIONS,
        maxTokens: MAX_GENERATED_TOKENS,
        schema,
      });
      return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
    } catch (error) {
      throw isUnavailableRejection(error) ? new ModelUnavailableError(this.name) : error;
    }
  }
}
