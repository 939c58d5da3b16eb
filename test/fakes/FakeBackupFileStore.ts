import type {
  BackupFileStore,
  InputFile,
  OutputFile,
  SaveOutcome,
} from '@/services/files/BackupFileStore';

export function createInputFile(content: string | Uint8Array): InputFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(bytes.subarray(offset, offset + byteCount)),
  };
}

export class FakeBackupFileStore implements BackupFileStore {
  /** The text of the last created file. */
  writtenText = '';
  appendText = jest.fn(async (text: string) => {
    this.writtenText += text;
  });
  share = jest.fn(async (): Promise<SaveOutcome> => 'saved');
  saveToDirectory = jest.fn(async (): Promise<SaveOutcome> => 'saved');
  /** By default the teacher dismisses the picker. */
  pickFile = jest.fn(async (): Promise<InputFile | null> => null);
  clearCache = jest.fn(async () => {});

  async createFile(name: string): Promise<OutputFile> {
    this.writtenText = '';
    const { appendText, share, saveToDirectory } = this;
    const getSizeBytes = () => Buffer.byteLength(this.writtenText);
    return { name, getSizeBytes, appendText, share, saveToDirectory };
  }
}
