import { TABLE_IDS } from '@/domain/tables';
import { setFavourite } from '@/state/actions/activity-actions';
import { purchasePremium, restorePurchases } from '@/state/actions/premium-actions';
import { selectIsPremium } from '@/state/selectors/profile-selectors';

import { WRITE_ACTIONS } from './write-actions';
import { YEARLY_PRODUCT_ID } from '../../dev/fakes/fake-billing';
import { flushPromises, launchApp, type TestApp } from '../support/launch-app';
import { expectMemoryToEqualDisk, launchFixtureApp, readStoredRows } from '../support/stored-data';

type RunAction = (app: TestApp) => Promise<unknown>;

/** The offset of each statement of a successful run, up to and including its commit. */
async function getStatementOffsets(app: TestApp, runAction: RunAction) {
  const { statements } = app.services.sqlite;
  const startIndex = statements.length;
  await runAction(app);
  const commitOffset = statements.slice(startIndex).findIndex((sql) => /^(END|COMMIT)$/.test(sql));
  expect(commitOffset).toBeGreaterThan(1);
  return Array.from({ length: commitOffset + 1 }, (_, offset) => offset);
}

async function expectCleanFailure(app: TestApp, runAction: RunAction) {
  app.store.setState({ message: null });
  const initialState = app.getState();
  const initialRows = readStoredRows(app);
  const initialSchedule = app.services.notifications.getSchedule();

  await runAction(app);
  await flushPromises();

  const message = expect.objectContaining({ text: expect.stringContaining('didn’t save') });
  expect(app.getState()).toEqual({ ...initialState, message });
  expect(readStoredRows(app)).toEqual(initialRows);
  expect(app.services.notifications.getSchedule()).toEqual(initialSchedule);
}

/** Makes every row change need new pages, so that even a deletion fails on a full disk. */
function addPaddingTriggers(app: TestApp) {
  const triggers = TABLE_IDS.flatMap((tableId) =>
    ['INSERT', 'UPDATE', 'DELETE'].map(
      (event) => `CREATE TRIGGER ${tableId}${event} AFTER ${event} ON ${tableId}
        BEGIN INSERT INTO padding VALUES (zeroblob(50000)); END;`,
    ),
  );
  app.services.sqlite.executeScript(
    `BEGIN; CREATE TABLE padding (bytes); ${triggers.join('')} END`,
  );
}

for (const [name, runAction, launchTarget = launchFixtureApp] of WRITE_ACTIONS) {
  describe(name, () => {
    test('writes the same change to disk and to memory', async () => {
      const app = await launchTarget();
      const initialRows = readStoredRows(app);

      await runAction(app);
      await flushPromises();

      expect(readStoredRows(app)).not.toEqual(initialRows);
      expectMemoryToEqualDisk(app);
    });

    test('changes nothing when any one statement fails', async () => {
      const offsets = await getStatementOffsets(await launchTarget(), runAction);
      const app = await launchTarget();

      for (const offset of offsets) {
        app.services.sqlite.failStatementAt(offset);
        await expectCleanFailure(app, runAction);
        expect(await setFavourite(app, `next-action-${offset}`, true)).toBe(true);
        expectMemoryToEqualDisk(app);
      }
    });

    test('changes nothing when the disk is full', async () => {
      const app = await launchTarget();
      addPaddingTriggers(app);

      app.services.sqlite.setDiskFull(true);
      await expectCleanFailure(app, runAction);

      app.services.sqlite.setDiskFull(false);
      expect(await setFavourite(app, 'next-action', true)).toBe(true);
      expectMemoryToEqualDisk(app);
    });
  });
}

test('a purchase reports not-saved when any one statement fails, and can be restored', async () => {
  const purchaseYearly = (app: TestApp) => purchasePremium(app, YEARLY_PRODUCT_ID);

  for (const offset of await getStatementOffsets(await launchApp(), purchaseYearly)) {
    const app = await launchApp();
    app.services.sqlite.failStatementAt(offset);

    expect(await purchaseYearly(app)).toBe('not-saved');
    expect(app.selectState(selectIsPremium)).toBe(false);
    expectMemoryToEqualDisk(app);
    expect(await restorePurchases(app)).toBe('restored');
  }
});
