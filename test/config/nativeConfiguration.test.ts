import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const COPIED_PATHS = [
  'package.json',
  'app.config.ts',
  'index.ts',
  'assets',
  'modules',
  'plugins',
  'src',
];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const PREBUILD_TIMEOUT_MS = 300_000;

let outputDirectory: string;

function runExpo(binaryName: string, ...args: string[]) {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', binaryName), args, {
    cwd: outputDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function getPermissions(manifestPath: string) {
  const elements = readGeneratedFile(manifestPath).match(/<uses-permission [^>]+>/g) ?? [];
  const getName = (element: string) => /android:name="[\w.]+\.(\w+)"/.exec(element)[1];
  const isRemoved = (element: string) => element.includes('tools:node="remove"');
  return {
    requested: elements.filter((element) => !isRemoved(element)).map(getName),
    removed: elements.filter(isRemoved).map(getName),
  };
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'lesson-arc-prebuild-'));
  for (const name of COPIED_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo('expo', 'prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the generated Android project', () => {
  it('removes INTERNET from the release build', () => {
    expect(getPermissions(RELEASE_MANIFEST)).toEqual({ requested: [], removed: ['INTERNET'] });
  });

  it('requests only what debugging, sound, haptics and exact alarms need', () => {
    expect(getPermissions(MAIN_MANIFEST).requested.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it.each([
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s even if a library requests it', (permission) => {
    expect(getPermissions(MAIN_MANIFEST).removed).toContain(permission);
  });

  it("opts out of Google's backup", () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('does not initialise Firebase Messaging', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });

  it('bundles each chime as a notification sound', () => {
    const fileNames = readdirSync(path.join(outputDirectory, 'android/app/src/main/res/raw'));

    expect(fileNames).toEqual(['bell.wav', 'bowl.wav', 'marimba.wav']);
  });

  it('sets the minimum SDK version that ML Kit needs', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });
});

describe('the generated iOS project', () => {
  it('has the time-sensitive entitlement and no push entitlement', () => {
    const keys = readGeneratedFile('ios/LessonArc/LessonArc.entitlements').match(
      /(?<=<key>)[^<]+/g,
    );

    expect(keys).toEqual(['com.apple.developer.usernotifications.time-sensitive']);
  });

  it('declares no protected resource and no background mode', () => {
    expect(readGeneratedFile('ios/LessonArc/Info.plist')).not.toMatch(
      /UsageDescription|UIBackgroundModes/,
    );
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(readGeneratedFile('ios/LessonArc/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  it('declares no collected data in the privacy manifest', () => {
    expect(readGeneratedFile('ios/LessonArc/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  it("links the subscriber that excludes the database from iCloud's backup", () => {
    const { modules } = JSON.parse(
      runExpo('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'),
    );

    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
      'BackupExclusionSubscriber',
    );
  });
});
