import type { LLMMessage, LLMStreamEvent } from 'expo-ai-kit';
import { MS_PER_MINUTE } from '@/domain/time';
import { throwIfAborted } from '../abort';
import { createId } from '../database/createId';
import type { GenerateOptions, LocalModel } from './LocalModel';
import { ModelUnavailableError } from './modelErrors';
import { rejectOnAbort } from './rejectOnAbort';

export interface GeminiNanoNativeModule {
  isAvailable(): boolean;
  startStreaming(messages: LLMMessage[], systemPrompt: string, sessionId: string): Promise<void>;
  stopStreaming(sessionId: string): Promise<void>;
  addListener(name: 'onStreamToken', listener: (event: LLMStreamEvent) => void): { remove(): void };
}

/** The system service rejects rapid calls as `BUSY`. */
export const CALL_INTERVAL_MS = 1000;
/** How long a model that was found not to be downloaded is reported as unavailable. */
export const DOWNLOAD_RECHECK_MS = 5 * MS_PER_MINUTE;

/** Replaces the native module's default, which asks for a friendly assistant. */
const SYSTEM_PROMPT = 'Follow the instructions exactly.';
const ERROR_PREFIX = '[Error: ';

/**
 * Gemini Nano, through `expo-ai-kit`. It streams, because `sendMessage` turns every error into an
 * empty string. The native module takes no schema and no sampling options.
 */
export class GeminiNanoLocalModel implements LocalModel {
  readonly name = 'Gemini Nano';
  private callInterval: Promise<void> = Promise.resolve();
  private unavailableUntilMs = 0;

  constructor(private readonly findNativeModule: () => GeminiNanoNativeModule | null) {}

  /** The native check blocks, and is also true for a model that is not downloaded. */
  isAvailable(): Promise<boolean> {
    if (Date.now() < this.unavailableUntilMs) return Promise.resolve(false);
    return Promise.resolve(this.findNativeModule()?.isAvailable() ?? false);
  }

  async generate(prompt: string, { signal }: GenerateOptions = {}): Promise<string> {
    const nativeModule = this.findNativeModule();
    if (!nativeModule) throw new ModelUnavailableError(this.name);
    await this.callInterval;
    throwIfAborted(signal);

    const responseText = await readStream(nativeModule, prompt, signal).finally(() => {
      this.callInterval = new Promise((resolve) => setTimeout(resolve, CALL_INTERVAL_MS));
    });
    if (responseText === null) {
      this.unavailableUntilMs = Date.now() + DOWNLOAD_RECHECK_MS;
      throw new ModelUnavailableError(this.name);
    }
    if (responseText.startsWith(ERROR_PREFIX)) {
      throw new Error(`startStreaming failed with ${responseText}`);
    }
    return responseText;
  }
}

/** Returns the stream's final text, or null if it ended empty before any token: no model. */
async function readStream(
  nativeModule: GeminiNanoNativeModule,
  prompt: string,
  signal: AbortSignal | undefined,
): Promise<string | null> {
  const sessionId = createId();
  let subscription: { remove(): void } | undefined;
  const finalText = new Promise<string | null>((resolve, reject) => {
    let hasReceivedToken = false;
    subscription = nativeModule.addListener('onStreamToken', (event) => {
      if (event.sessionId !== sessionId) return;
      if (!event.isDone) hasReceivedToken = true;
      else resolve(hasReceivedToken || event.accumulatedText ? event.accumulatedText : null);
    });
    nativeModule
      .startStreaming([{ role: 'user', content: prompt }], SYSTEM_PROMPT, sessionId)
      .catch(reject);
  });
  try {
    return await rejectOnAbort(finalText, signal);
  } finally {
    subscription?.remove();
    if (signal?.aborted) await nativeModule.stopStreaming(sessionId);
  }
}
