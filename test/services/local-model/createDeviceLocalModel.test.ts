import { Platform, TurboModuleRegistry } from 'react-native';
import { createDeviceLocalModel } from '@/services/local-model/createDeviceLocalModel';
import { ModelUnavailableError } from '@/services/local-model/modelErrors';
import { FakeAppleNativeModule } from '../../fakes/FakeAppleNativeModule';
import { FakeGeminiNanoNativeModule } from '../../fakes/FakeGeminiNanoNativeModule';

/** Registers the platform's native module under the name that its package uses. */
function installNativeModule() {
  if (Platform.OS === 'ios') {
    const nativeModule = new FakeAppleNativeModule();
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockImplementation((name) => (name === 'NativeAppleLLM' ? nativeModule : null));
    return nativeModule;
  }
  globalThis.expo.modules.ExpoAiKit = new FakeGeminiNanoNativeModule();
  return globalThis.expo.modules.ExpoAiKit;
}

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.expo.modules.ExpoAiKit;
});

it("names the platform's model", () => {
  const expectedName = Platform.OS === 'ios' ? 'Apple Intelligence' : 'Gemini Nano';

  expect(createDeviceLocalModel().name).toBe(expectedName);
});

it('is available through the native module', async () => {
  installNativeModule();

  expect(await createDeviceLocalModel().isAvailable()).toBe(true);
});

it('checks nothing when it is created', () => {
  const nativeModule = installNativeModule();

  createDeviceLocalModel();

  expect(nativeModule.isAvailable).not.toHaveBeenCalled();
});

it('is unavailable without the native module', async () => {
  expect(await createDeviceLocalModel().isAvailable()).toBe(false);
});

it('rejects a call as unavailable without the native module', async () => {
  await expect(createDeviceLocalModel().generate('Plan')).rejects.toThrow(ModelUnavailableError);
});

it('is unavailable if the native check throws', async () => {
  installNativeModule().isAvailable.mockImplementation(() => {
    throw new Error('Native call failed');
  });

  expect(await createDeviceLocalModel().isAvailable()).toBe(false);
});
