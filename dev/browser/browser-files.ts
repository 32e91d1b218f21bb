import type { FileService, PickedFile } from '@/domain/services/file-service';
import { openDatabaseAsync } from 'expo-sqlite';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export function createBrowserFileService(): FileService {
  return {
    shareTextFile: async ({ name, mimeType, text }) =>
      downloadBlob(name, new Blob([text], { type: mimeType })),
    pickFile,
    // A download leaves no temporary copy.
    deleteTemporaryFiles: async () => {},
  };
}

export async function downloadDatabase(databaseName: string): Promise<void> {
  const database = await openDatabaseAsync(databaseName);
  try {
    downloadBlob(databaseName, new Blob([new Uint8Array(await database.serializeAsync())]));
  } finally {
    await database.closeAsync();
  }
}
