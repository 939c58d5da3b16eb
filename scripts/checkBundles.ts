/* Checks the contents and size of the bytecode that `npm run build` exports. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/production/_expo/static/js';
const MAX_BUNDLE_BYTES = 6_000_000;

/** A string that only that module contains. */
const REQUIRED_MARKERS = {
  AppleLocalModel: 'MODEL_UNAVAILABLE',
  GeminiNanoLocalModel: 'onStreamToken',
};
const FORBIDDEN_MARKERS = {
  FakeLocalModel: 'Stand-in with canned responses',
  DevDatabase: 'Simulated failure',
  typicalLessons: 'Mystery bottle',
};

for (const platform of ['android', 'ios']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no .hbc file`);
  const bytecode = readFileSync(path.join(directory, fileName));

  for (const [moduleName, marker] of Object.entries(REQUIRED_MARKERS)) {
    assert(bytecode.includes(marker), `The ${platform} bundle lacks ${moduleName}`);
  }
  for (const [moduleName, marker] of Object.entries(FORBIDDEN_MARKERS)) {
    assert(!bytecode.includes(marker), `The ${platform} bundle contains ${moduleName}`);
  }
  assert(
    bytecode.length <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle must have at most ${MAX_BUNDLE_BYTES} bytes, received ${bytecode.length}`,
  );
  console.log(`${platform}: ${bytecode.length} bytes of bytecode, both model adapters, no fake`);
}
