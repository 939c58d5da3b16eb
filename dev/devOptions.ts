import { Platform } from 'react-native';
import { z } from 'zod';
import { FAKE_MODEL_MODES } from './fakes/FakeLocalModel';

const devOptionsSchema = z.object({
  samples: z.enum(['none', 'typical', 'extreme']).default('none'),
  model: z.enum(FAKE_MODEL_MODES).default('canned'),
  fail: z.enum(['none', 'writes', 'reads', 'open']).default('none'),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Reads the environment variables. In the browser, a query parameter overrides its variable. */
export function getDevOptions(): DevOptions {
  const queryString = Platform.OS === 'web' ? window.location.search : '';
  return devOptionsSchema.parse({
    samples: process.env.EXPO_PUBLIC_SAMPLES,
    model: process.env.EXPO_PUBLIC_MODEL,
    fail: process.env.EXPO_PUBLIC_FAIL,
    ...Object.fromEntries(new URLSearchParams(queryString)),
  });
}
