import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqliteService } from './sqlite-service';

jest.mock('expo-sharing');
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/app data/SQLite',
  deleteDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

const DIRECTORY_URI = 'file:///app%20data/SQLite';

beforeEach(() => jest.mocked(deleteDatabaseAsync).mockReset());

test('opens the database by name', async () => {
  await createSqliteService('menu.db').openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('menu.db');
});

test('shares the database path as an encoded file URI', async () => {
  await createSqliteService('menu.db').shareDatabaseFile();

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe(`${DIRECTORY_URI}/menu.db`);
});

test('deletes the database by name', async () => {
  await createSqliteService('menu.db').deleteDatabaseFile();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('menu.db');
});

test('resolves the deletion of a database that does not exist', async () => {
  jest.mocked(deleteDatabaseAsync).mockRejectedValue(new Error('Database not found'));

  await expect(createSqliteService('missing.db').deleteDatabaseFile()).resolves.toBeUndefined();
});

test('rejects when an existing database cannot be deleted', async () => {
  new File(DIRECTORY_URI, 'open.db').create({ intermediates: true });
  jest.mocked(deleteDatabaseAsync).mockRejectedValue(new Error('Database is open'));

  await expect(createSqliteService('open.db').deleteDatabaseFile()).rejects.toThrow('is open');
});
