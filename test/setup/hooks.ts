import { loadSqlEngine } from '../support/SqlJsConnection';
import { TEST_NOW_MS } from '../support/testClock';

beforeAll(loadSqlEngine);

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS, doNotFake: ['hrtime', 'nextTick', 'queueMicrotask'] });
});
