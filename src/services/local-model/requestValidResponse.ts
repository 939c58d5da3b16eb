import type { ModelRequest } from '@/domain/ai/modelRequest';
import { throwIfAborted } from '../abort';
import type { LocalModel } from './LocalModel';
import { ModelTimeoutError, ModelUnavailableError } from './modelErrors';

/** Gemini Nano has no sampling options, so only a changed prompt gives a different response. */
const RETRY_INSTRUCTION =
  'Your last reply could not be used. Follow every rule above, keep it short and close the JSON.';

/**
 * Returns the parsed response to `request`. After an invalid response or a failed call it asks once
 * more. It rejects after `signal` aborts, even if `model` ignores the signal and responds.
 */
export async function requestValidResponse<Result>(
  model: LocalModel,
  { prompt, schema, parseResponse }: ModelRequest<Result>,
  signal: AbortSignal,
): Promise<Result> {
  async function sendPrompt(promptText: string): Promise<Result> {
    throwIfAborted(signal);
    const responseText = await model.generate(promptText, { schema, signal });
    throwIfAborted(signal);
    return parseResponse(responseText);
  }

  try {
    return await sendPrompt(prompt);
  } catch (error) {
    if (error instanceof ModelUnavailableError || error instanceof ModelTimeoutError) throw error;
    return sendPrompt(`${prompt}\n${RETRY_INSTRUCTION}`);
  }
}
