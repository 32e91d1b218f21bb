import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { TextFile } from '@/domain/services/file-service';

import { createFileService } from './file-service';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-sharing');

const BACKUP: TextFile = { name: 'backup.json', mimeType: 'application/json', text: '"Café 🍵"' };
const files = createFileService();

function getSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

function mockPickerResult(result: File | null) {
  const pickerSpy: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');
  return pickerSpy.mockResolvedValue({ result, canceled: result === null });
}

async function mockPickedFile(text: string) {
  const file = new File(Paths.document, 'selected.txt');
  await file.write(text);
  mockPickerResult(new File(file.uri));
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteTemporaryFiles();
});

describe('shareTextFile', () => {
  test('shares a file with the given name and MIME type', async () => {
    await files.shareTextFile(BACKUP);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
      mimeType: 'application/json',
    });
  });

  test('keeps the text readable after the share sheet closes', async () => {
    await files.shareTextFile(BACKUP);

    expect(await getSharedFile().text()).toBe(BACKUP.text);
  });

  test('replaces an earlier file of the same name', async () => {
    await files.shareTextFile(BACKUP);

    await files.shareTextFile({ ...BACKUP, text: '{}' });

    expect(await getSharedFile().text()).toBe('{}');
  });
});

describe('pickFile', () => {
  test('offers files of every type', async () => {
    const pickerSpy = mockPickerResult(null);

    await files.pickFile();

    expect(pickerSpy).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  test('resolves to null when the user cancels', async () => {
    mockPickerResult(null);

    expect(await files.pickFile()).toBeNull();
  });

  test('reports byteCount without reading the file', async () => {
    await mockPickedFile('Café');
    const textSpy = jest.spyOn(File.prototype, 'text');

    expect(await files.pickFile()).toMatchObject({ byteCount: 5 });
    expect(textSpy).not.toHaveBeenCalled();
  });

  test('reads the text of the latest picked file', async () => {
    await mockPickedFile('first');
    await files.pickFile();
    await mockPickedFile('second');

    const pickedFile = await files.pickFile();

    expect(await pickedFile?.readText()).toBe('second');
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes a file shared by an earlier service instance', async () => {
    await createFileService().shareTextFile(BACKUP);

    await files.deleteTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  test('deletes the copy that the iOS picker made', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const pickerCopy = await mockPickedFile('text');
    const pickedFile = await files.pickFile();

    await files.deleteTemporaryFiles();

    expect(pickerCopy.exists).toBe(false);
    await expect(pickedFile?.readText()).rejects.toThrow();
  });

  test('keeps the original that the Android picker returned', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const originalFile = await mockPickedFile('text');
    await files.pickFile();

    await files.deleteTemporaryFiles();

    expect(originalFile.exists).toBe(true);
  });

  test('resolves when there is no temporary file', async () => {
    await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
