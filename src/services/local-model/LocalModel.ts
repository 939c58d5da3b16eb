import type { ObjectSchema } from '@/domain/ai/modelRequest';

export interface GenerateOptions {
  /** Constrains the response on a model with guided generation. Other models ignore it. */
  schema?: ObjectSchema;
  signal?: AbortSignal;
}

/** A language model that runs on the device. */
export interface LocalModel {
  /** Shown in Settings. */
  readonly name: string;
  /** Never rejects. */
  isAvailable(): Promise<boolean>;
  /** Rejects with `ModelUnavailableError` if the model turns out to be unavailable. */
  generate(prompt: string, options?: GenerateOptions): Promise<string>;
}
