export const CHUNK_INTERVAL_MS = 100;

/** Follows `ExpoAiKitModule.kt` and `PromptApiClient.kt` of expo-ai-kit 0.1.19. */
export class FakeGeminiNanoNativeModule {
  featureStatus: 'AVAILABLE' | 'DOWNLOADABLE' | 'DOWNLOADING' | 'UNAVAILABLE' = 'AVAILABLE';
  /** Stands for `generateContentStream`: each item is emitted or thrown in turn. */
  chunks: (string | Error)[] = ['{"a":', '1}'];
  readonly listeners = new Set<(event: object) => void>();
  private readonly activeSessionIds = new Set<string>();

  isAvailable = jest.fn(() => this.featureStatus !== 'UNAVAILABLE');

  startStreaming = jest.fn(async (_messages, _systemPrompt: string, sessionId: string) => {
    this.activeSessionIds.add(sessionId);
    void this.runStream(sessionId);
  });

  stopStreaming = jest.fn(async (sessionId: string) => {
    this.activeSessionIds.delete(sessionId);
  });

  addListener(_name: string, listener: (event: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(sessionId: string, token: string, accumulatedText: string, isDone: boolean) {
    for (const listener of this.listeners) listener({ sessionId, token, accumulatedText, isDone });
  }

  private async runStream(sessionId: string) {
    if (this.featureStatus !== 'AVAILABLE') return this.emit(sessionId, '', '', true);
    let accumulatedText = '';
    try {
      for (const chunk of this.chunks) {
        await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS));
        // The Kotlin source also catches the coroutine's cancellation, and reports it as an error.
        if (!this.activeSessionIds.has(sessionId)) throw new Error('Job was cancelled');
        if (chunk instanceof Error) throw chunk;
        accumulatedText += chunk;
        this.emit(sessionId, chunk, accumulatedText, false);
      }
      this.emit(sessionId, '', accumulatedText, true);
    } catch (error) {
      this.emit(sessionId, '', `[Error: ${error.message}]`, true);
    }
  }
}
