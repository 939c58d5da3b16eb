import type {
  BackupFileStore,
  InputFile,
  OutputFile,
  SaveOutcome,
} from '@/services/files/BackupFileStore';

function downloadBlob(blob: Blob, name: string): Promise<SaveOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve('saved');
}

function toInputFile(file: File): InputFile {
  return {
    sizeBytes: file.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

/** Saves a backup as a download, and picks one with a file input. */
export class BrowserBackupFileStore implements BackupFileStore {
  createFile(name: string): Promise<OutputFile> {
    let blob = new Blob();
    return Promise.resolve({
      name,
      getSizeBytes: () => blob.size,
      appendText(text) {
        blob = new Blob([blob, text], { type: 'application/json' });
        return Promise.resolve();
      },
      share: () => downloadBlob(blob, name),
      saveToDirectory: () => downloadBlob(blob, name),
    });
  }

  pickFile(): Promise<InputFile | null> {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? toInputFile(input.files[0]) : null);
      input.click();
    });
  }

  clearCache(): Promise<void> {
    return Promise.resolve();
  }
}
