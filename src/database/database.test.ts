import { deleteRecord, putRecord } from '@/domain/tables';

import { buildCompletion, buildProfileRow, NOW } from '../../test/support/factories';
import { launchApp, restartApp } from '../../test/support/launch-app';
import { expectMemoryToEqualDisk, readStoredRows } from '../../test/support/stored-data';

function buildFavouriteRow(activityId: string) {
  return putRecord('favourites', { activityId, addedAt: NOW.isoTimestamp });
}

test('a launch reads no completion', async () => {
  const { statements } = (await launchApp({ completionCount: 8 })).services.sqlite;

  expect(statements.filter((sql) => /^SELECT.*FROM ?"?completions/s.test(sql))).toEqual([]);
});

test('a committed completion stays out of memory', async () => {
  const app = await launchApp();

  await app.database!.commitChanges([putRecord('completions', buildCompletion())]);

  expect(app.getState().records).not.toHaveProperty('completions');
});

test('a commit keeps the identity of unchanged tables', async () => {
  const app = await launchApp({ ownActivityCount: 1 });
  const { ownActivities } = app.getState().records;

  await app.database!.commitChanges([buildFavouriteRow('a1')]);

  expect(app.getState().records.ownActivities).toBe(ownActivities);
});

test('deleting the last row of a table empties it in memory', async () => {
  const app = await launchApp({ favouriteIds: ['a1'] });

  await app.database!.commitChanges([deleteRecord('favourites', 'a1')]);

  expect(app.getState().records.favourites.size).toBe(0);
});

test.each(['constructor', 'toString', '007', '1e3'])(
  'the row id %s survives a restart',
  async (rowId) => {
    const app = await launchApp();

    await app.database!.commitChanges([buildFavouriteRow(rowId)]);

    expect([...(await restartApp(app)).getState().records.favourites.keys()]).toEqual([rowId]);
  },
);

test('refuses a whole commit if one record would be unreadable', async () => {
  const app = await launchApp();
  const initialRows = readStoredRows(app);
  const changes = [buildFavouriteRow('a1'), buildProfileRow({ reminderTime: '' })];

  await expect(app.database!.commitChanges(changes)).rejects.toThrow('Invalid time');
  expect(readStoredRows(app)).toEqual(initialRows);
});

test('writes resume after a failed ROLLBACK has left a transaction open', async () => {
  const app = await launchApp();
  const commitFavourite = (activityId: string) =>
    app.database!.commitChanges([buildFavouriteRow(activityId)]);
  app.services.sqlite.failMatchingStatements(/^(END|ROLLBACK)/);
  await expect(commitFavourite('a1')).rejects.toThrow('Injected failure');
  app.services.sqlite.clearFailures();

  await expect(commitFavourite('a2')).rejects.toThrow('within a transaction');
  await commitFavourite('a3');

  expect(Object.keys(readStoredRows(app).favourites)).toEqual(['a3']);
  expectMemoryToEqualDisk(app);
});
