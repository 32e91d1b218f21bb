export type TextFile = { name: string; mimeType: 'application/json' | 'text/csv'; text: string };

export type PickedFile = { byteCount: number; readText(): Promise<string> };

export type FileService = {
  /** Writes a temporary UTF-8 file and opens the system share sheet for it. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every temporary copy that sharing or picking has made. */
  deleteTemporaryFiles(): Promise<void>;
};
