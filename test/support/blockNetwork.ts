import { Networking } from 'react-native';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/**
 * Makes every network API throw during each test of the calling file. Returns a mock that records
 * the attempts, so that one is seen even if its caller catches the error.
 */
export function blockNetwork() {
  const networkAttempt = jest.fn(() => {
    throw new Error('The network is blocked');
  });
  const originalDescriptors = NETWORK_GLOBALS.map((name) =>
    Object.getOwnPropertyDescriptor(globalThis, name),
  );
  let sendRequestSpy: jest.SpyInstance;

  beforeEach(() => {
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, { value: networkAttempt, configurable: true });
    }
    sendRequestSpy = jest.spyOn(Networking, 'sendRequest').mockImplementation(networkAttempt);
  });

  afterEach(() => {
    sendRequestSpy.mockRestore();
    NETWORK_GLOBALS.forEach((name, index) => {
      delete globalThis[name];
      if (originalDescriptors[index]) {
        Object.defineProperty(globalThis, name, originalDescriptors[index]);
      }
    });
  });

  return networkAttempt;
}
