import { Directory, type File } from 'expo-file-system';

/** Code of expo-file-system's `PickerCancelledException` on Android. */
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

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
  const bytes = await file.bytes();
  // `createFile` gives a duplicate name a numeric suffix, whereas `file.copy` rejects or overwrites.
  const outputFile = outputDirectory.createFile(file.name, mimeType);
  try {
    outputFile.write(bytes);
    if (outputFile.size !== bytes.length) {
      throw new Error(`outputFile.size must be ${bytes.length} bytes, received ${outputFile.size}`);
    }
  } catch (error) {
    outputFile.delete();
    throw error;
  }
  return 'saved';
}
