export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The phone's file picker and share sheet. */
export interface FileExchange {
  /** Resolves to null if the worker cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Deletes the app's own copies of the files that were shared. */
  deleteSharedFiles(): void;
}
