import { Directory, File, Paths } from 'expo-file-system';
import { saveFileToDirectory } from '@/services/files/saveFileToDirectory';

const sourceFile = new File(Paths.cache, 'report.pdf');
const outputDirectory = new Directory(Paths.document, 'picked');

function saveSourceFile() {
  return saveFileToDirectory(sourceFile, 'application/pdf');
}

beforeEach(() => {
  sourceFile.write('content');
  outputDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
});

afterEach(() => outputDirectory.delete());

it('copies the file to the picked directory', async () => {
  const result = await saveSourceFile();

  expect(result).toBe('saved');
  expect(await new File(outputDirectory, 'report.pdf').text()).toBe('content');
});

it('copies a file of more than one chunk', async () => {
  const sizeBytes = 16 * 1024 * 1024 + 1;
  sourceFile.write(new Uint8Array(sizeBytes));

  await saveSourceFile();

  expect(new File(outputDirectory, 'report.pdf').size).toBe(sizeBytes);
});

it('resolves when the picker is cancelled', async () => {
  const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

  expect(await saveSourceFile()).toBe('cancelled');
});

it('rejects when the picker fails', async () => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('Injected failure'));

  await expect(saveSourceFile()).rejects.toThrow('Injected failure');
});

it('rejects and deletes a copy that is left empty', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {});

  await expect(saveSourceFile()).rejects.toThrow('must be 7 bytes, received 0');
  expect(outputDirectory.list()).toEqual([]);
});
