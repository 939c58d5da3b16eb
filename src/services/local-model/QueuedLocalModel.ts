import { Mutex } from 'async-mutex';
import { estimateTokenCount, MAX_PROMPT_TOKENS } from '@/domain/ai/tokenBudget';
import { throwIfAborted } from '../abort';
import type { GenerateOptions, LocalModel } from './LocalModel';
import { ModelTimeoutError } from './modelErrors';
import { rejectOnAbort } from './rejectOnAbort';

export const GENERATE_TIMEOUT_MS = 60_000;

/**
 * Gives `model` one call at a time, each with a timeout. An aborted call rejects at once, but keeps
 * the lock until `model` settles or times out, because a native call may not be cancellable.
 */
export class QueuedLocalModel implements LocalModel {
  readonly name: string;
  private readonly mutex = new Mutex();

  constructor(private readonly model: LocalModel) {
    this.name = model.name;
  }

  /** A native check that throws means unavailable. */
  async isAvailable(): Promise<boolean> {
    try {
      return await this.model.isAvailable();
    } catch {
      return false;
    }
  }

  async generate(prompt: string, options: GenerateOptions = {}): Promise<string> {
    const tokenCount = estimateTokenCount(prompt);
    if (tokenCount > MAX_PROMPT_TOKENS) {
      throw new RangeError(
        `prompt must have at most ${MAX_PROMPT_TOKENS} tokens, estimated ${tokenCount}`,
      );
    }
    const response = this.mutex.runExclusive(() => this.generateWithTimeout(prompt, options));
    return rejectOnAbort(response, options.signal);
  }

  private async generateWithTimeout(
    prompt: string,
    { schema, signal }: GenerateOptions,
  ): Promise<string> {
    throwIfAborted(signal);
    const controller = new AbortController();
    const abortCall = (): void => controller.abort();
    signal?.addEventListener('abort', abortCall);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timeoutId = setTimeout(() => {
        reject(new ModelTimeoutError(GENERATE_TIMEOUT_MS));
        abortCall();
      }, GENERATE_TIMEOUT_MS);
    });
    try {
      const response = this.model.generate(prompt, { schema, signal: controller.signal });
      return await Promise.race([timeout, response]);
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortCall);
    }
  }
}
