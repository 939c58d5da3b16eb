import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { MAX_BACKUP_BYTES } from '@/domain/backup';
import type { BackupFileStore, InputFile, OutputFile, SaveOutcome } from './BackupFileStore';
import { saveFileToDirectory } from './saveFileToDirectory';

const CACHE_DIRECTORY_NAME = 'backups';
const PICKED_FILE_NAME = 'picked.json';
const MIME_TYPE = 'application/json';

/** The file calls are synchronous, so each waits for pending touches and renders first. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
}

async function shareFile(file: File): Promise<SaveOutcome> {
  if (Platform.OS === 'android') {
    await shareAsync(file.uri, { mimeType: MIME_TYPE });
    return 'saved';
  }
  // expo-sharing does not report a dismissal, which must not count as a backup.
  const { action } = await Share.share({ url: file.uri });
  return action === Share.dismissedAction ? 'cancelled' : 'saved';
}

function toOutputFile(file: File, name: string): OutputFile {
  return {
    name,
    getSizeBytes: () => file.size,
    async appendText(text) {
      await yieldToEventLoop();
      file.write(text, { append: true });
    },
    share: () => shareFile(file),
    saveToDirectory: () => saveFileToDirectory(file, MIME_TYPE),
  };
}

function toInputFile(file: File): InputFile {
  return {
    sizeBytes: file.size,
    async readBytes(offset, byteCount) {
      await yieldToEventLoop();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

export class DeviceBackupFileStore implements BackupFileStore {
  async createFile(name: string): Promise<OutputFile> {
    const file = new File(await this.createEmptyCacheDirectory(), name);
    file.create();
    return toOutputFile(file, name);
  }

  async pickFile(): Promise<InputFile | null> {
    // No type filter: mail and cloud apps often report a JSON file as another type.
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!pickedFile) return null;

    const cachedFile = new File(await this.createEmptyCacheDirectory(), PICKED_FILE_NAME);
    if (Platform.OS === 'ios') {
      // iOS returns a temporary copy, which `clearCache` would otherwise miss.
      await pickedFile.move(cachedFile);
      return toInputFile(cachedFile);
    }
    // Android returns the original, which its provider may not let a reader seek in.
    if (pickedFile.size > MAX_BACKUP_BYTES) return toInputFile(pickedFile);
    await pickedFile.copy(cachedFile);
    return toInputFile(cachedFile);
  }

  async clearCache(): Promise<void> {
    await yieldToEventLoop();
    const directory = getCacheDirectory();
    if (directory.exists) directory.delete();
  }

  private async createEmptyCacheDirectory(): Promise<Directory> {
    await this.clearCache();
    const directory = getCacheDirectory();
    directory.create();
    return directory;
  }
}
