export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8, unchanged. */
  text: string;
}

/** The system's file picker and share sheet. A failure rejects; a cancellation does not. */
export interface Files {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the copy that `shareFile` leaves for the receiving app. */
  deleteSharedFile(): Promise<void>;
}
