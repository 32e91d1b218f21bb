import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedFile, TextFile } from '@/domain/services/file-service';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary-files');
}

function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = prepareTemporaryFile(name);
  await file.write(text);
  // The file is kept, because on Android the receiving app can read it after shareAsync resolves.
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (file === null) return null;
  // iOS returns a copy, which deleteTemporaryFiles must find. Android returns the user's original.
  if (Platform.OS === 'ios') {
    await file.move(prepareTemporaryFile('picked-file'), { overwrite: true });
  }
  return { byteCount: file.size, readText: () => file.text() };
}

async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

export function createFileService(): FileService {
  return { shareTextFile, pickFile, deleteTemporaryFiles };
}
