import type { LocalModel } from './LocalModel';

export function createDeviceLocalModel(): LocalModel {
  return {
    isAvailable: () => Promise.resolve(false),
    generate: () => Promise.reject(new Error('generate is not implemented')),
  };
}
