import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { DeviceBackupFileStore } from '@/services/files/DeviceBackupFileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileStore = new DeviceBackupFileStore();
const cacheDirectory = new Directory(Paths.cache, 'backups');

function stubPickedFile(text: string) {
  const file = new File(Paths.document, 'picked.json');
  file.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: file, canceled: false });
}

beforeEach(() => {
  jest.useRealTimers();
});

it('appends text to a file in the cache', async () => {
  const file = await fileStore.createFile('backup.json');

  await file.appendText('café');
  await file.appendText(' 🍕');

  expect(await new File(cacheDirectory, 'backup.json').text()).toBe('café 🍕');
});

it('keeps only the latest backup in the cache', async () => {
  await fileStore.createFile('first.json');

  await fileStore.createFile('second.json');

  expect(cacheDirectory.list().map(({ name }) => name)).toEqual(['second.json']);
});

it('reads a range of a picked file', async () => {
  stubPickedFile('0123456789');
  const file = await fileStore.pickFile();

  const bytes = await file.readBytes(7, 5);

  expect(Buffer.from(bytes).toString()).toBe('789');
});

it('resolves null when the picker is dismissed', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true });

  expect(await fileStore.pickFile()).toBeNull();
});

it('clears the cache directory', async () => {
  await fileStore.createFile('backup.json');

  await fileStore.clearCache();

  expect(cacheDirectory.exists).toBe(false);
});

if (Platform.OS === 'ios') {
  it("deletes the picker's temporary copy with the cache", async () => {
    stubPickedFile('{}');
    await fileStore.pickFile();

    await fileStore.clearCache();

    expect(new File(Paths.document, 'picked.json').exists).toBe(false);
  });

  it('reports a dismissed share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
    const file = await fileStore.createFile('backup.json');

    expect(await file.share()).toBe('cancelled');
  });
} else {
  it("keeps the teacher's own file when the cache is cleared", async () => {
    stubPickedFile('{}');
    await fileStore.pickFile();

    await fileStore.clearCache();

    expect(new File(Paths.document, 'picked.json').exists).toBe(true);
  });

  it('shares the file as JSON', async () => {
    const file = await fileStore.createFile('backup.json');

    await file.share();

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/backup\.json$/), {
      mimeType: 'application/json',
    });
  });
}
