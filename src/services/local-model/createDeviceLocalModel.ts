import { requireOptionalNativeModule } from 'expo';
import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';
import { AppleLocalModel, type AppleNativeModule } from './AppleLocalModel';
import { GeminiNanoLocalModel, type GeminiNanoNativeModule } from './GeminiNanoLocalModel';
import type { LocalModel } from './LocalModel';
import { QueuedLocalModel } from './QueuedLocalModel';

/* Importing either package throws where its native module is missing, so each is found by name. */

function findAppleModule(): AppleNativeModule | null {
  return TurboModuleRegistry.get<AppleNativeModule & TurboModule>('NativeAppleLLM');
}

function findGeminiNanoModule(): GeminiNanoNativeModule | null {
  return requireOptionalNativeModule<GeminiNanoNativeModule>('ExpoAiKit');
}

/** Returns the operating system's model. No native code runs until a screen first uses it. */
export function createDeviceLocalModel(): LocalModel {
  return new QueuedLocalModel(
    Platform.OS === 'ios'
      ? new AppleLocalModel(findAppleModule)
      : new GeminiNanoLocalModel(findGeminiNanoModule),
  );
}
