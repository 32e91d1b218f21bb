import type { FileService, PickedFile, TextFile } from '@/domain/services/file-service';

export function createTestFiles() {
  /** The temporary copies of the shared files, oldest first. */
  const sharedFiles: TextFile[] = [];
  let pickedFile: PickedFile | null = null;

  const service: FileService = {
    shareTextFile: async (file) => void sharedFiles.push(file),
    pickFile: async () => pickedFile,
    deleteTemporaryFiles: async () => void sharedFiles.splice(0),
  };

  return {
    ...service,
    sharedFiles,
    /** Until this is called, the file picker is cancelled. */
    setPickedFile(text: string, byteCount = Buffer.byteLength(text)) {
      pickedFile = { byteCount, readText: async () => text };
    },
  };
}
