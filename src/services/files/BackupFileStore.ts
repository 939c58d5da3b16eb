export type SaveOutcome = 'saved' | 'cancelled';

/** A backup file in the app's cache, which the teacher then saves or shares. */
export interface OutputFile {
  readonly name: string;
  getSizeBytes(): number;
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Android does not report a dismissal, so there it resolves `saved`. */
  share(): Promise<SaveOutcome>;
  /** Copies the file to a directory that the teacher picks. iOS offers this in the share sheet. */
  saveToDirectory(): Promise<SaveOutcome>;
}

export interface InputFile {
  readonly sizeBytes: number;
  /** Returns `byteCount` bytes from `offset`, or fewer at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface BackupFileStore {
  /** Creates an empty file, in place of any earlier backup in the cache. */
  createFile(name: string): Promise<OutputFile>;
  /** Opens the system file picker. Resolves null if it is dismissed. */
  pickFile(): Promise<InputFile | null>;
  /** Deletes every backup file from the app's cache. */
  clearCache(): Promise<void>;
}
