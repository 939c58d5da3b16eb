import { Directory, type File, FileMode } from 'expo-file-system';

/** Code of expo-file-system's `PickerCancelledException` on Android. */
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';
const BYTES_PER_CHUNK = 16 * 1024 * 1024;

/** Opens the system directory picker. Resolves to null when the user cancels it. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE) {
      return null;
    }
    throw error;
  }
}

/** Some storage providers cannot append, so a file of one chunk is written without appending. */
function copyBytes(inputFile: File, outputFile: File): void {
  const handle = inputFile.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < inputFile.size; offset += BYTES_PER_CHUNK) {
      outputFile.write(handle.readBytes(BYTES_PER_CHUNK), { append: offset > 0 });
    }
  } finally {
    handle.close();
  }
}

/**
 * Copies `file` to a directory that the user picks through Android's Storage Access Framework.
 * A failed or incomplete copy is deleted, and the promise rejects.
 */
export async function saveFileToDirectory(
  file: File,
  mimeType: string,
): Promise<'saved' | 'cancelled'> {
  const outputDirectory = await pickDirectory();
  if (!outputDirectory) {
    return 'cancelled';
  }
  // `createFile` gives a duplicate name a numeric suffix, whereas `file.copy` rejects or overwrites.
  const outputFile = outputDirectory.createFile(file.name, mimeType);
  try {
    copyBytes(file, outputFile);
    if (outputFile.size !== file.size) {
      throw new Error(`outputFile.size must be ${file.size} bytes, received ${outputFile.size}`);
    }
  } catch (error) {
    outputFile.delete();
    throw error;
  }
  return 'saved';
}
