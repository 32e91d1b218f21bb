import { openDatabase, type Database } from '@/database/database';
import { NewerFormatError } from '@/database/migrations';
import { rebuildProfile } from '@/domain/profile';
import { getSingleton } from '@/domain/records';
import { putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { refreshTime } from './device-actions';
import { reportFailure, showMessage } from './message-actions';

async function releaseDatabase(app: AppContext): Promise<void> {
  const { database } = app;
  app.database = null;
  await database?.closeConnection();
}

/** Without a valid profile, an existing user would be sent to Onboarding with 0 points. */
async function repairInvalidProfile(app: AppContext, database: Database): Promise<void> {
  const { records } = app.store.getState();
  if (getSingleton(records.profile)) return;
  const completions = await database.readAllCompletions();
  if (!database.hasProfileRow() && completions.length === 0) return;
  const profile = rebuildProfile(
    app.services.device.createId(),
    refreshTime(app),
    records,
    completions,
  );
  await database.commitChanges([putRecord('profile', profile)]);
}

async function recordCatalogueVersion(app: AppContext, database: Database): Promise<void> {
  const { catalogue, records } = app.store.getState();
  if (getSingleton(records.catalogueMeta)?.version === catalogue.version) return;
  const meta = { version: catalogue.version, loadedAt: refreshTime(app).isoTimestamp };
  // A full disk must not stop the app from opening. The next launch repeats the write.
  await database
    .commitChanges([putRecord('catalogueMeta', meta)])
    .catch(app.services.device.logError);
}

export function loadApp(app: AppContext): Promise<void> {
  const { services, store } = app;
  return app.enqueueDatabaseTask(async () => {
    if (app.database) return;
    try {
      app.database = await openDatabase(services.sqlite, {
        createId: () => services.device.createId(),
        onRecordsChange: (changedTables) =>
          store.setState(({ records }) => ({ records: { ...records, ...changedTables } })),
      });
      await repairInvalidProfile(app, app.database);
      await recordCatalogueVersion(app, app.database);
      store.setState({ loadStatus: 'ready', message: null });
    } catch (error) {
      services.device.logError(error);
      store.setState({ loadStatus: error instanceof NewerFormatError ? 'newer-format' : 'failed' });
      await releaseDatabase(app);
    }
  });
}

export async function retryLoad(app: AppContext): Promise<void> {
  await loadApp(app);
  if (!app.database) showMessage(app, 'It still won’t open. Restarting your phone may help.');
}

export function closeDatabase(app: AppContext): Promise<void> {
  return app.enqueueDatabaseTask(() => releaseDatabase(app));
}

export async function shareDatabaseFile(app: AppContext): Promise<void> {
  await reportFailure(
    app,
    'The file couldn’t be shared. Please try again.',
    app.services.sqlite.shareDatabaseFile(),
  );
}

/** Replaces a database that does not open with an empty one. An open database is left intact. */
export async function resetDatabase(app: AppContext): Promise<void> {
  const deletion = app.enqueueDatabaseTask(async () => {
    if (app.database) return;
    await app.services.files.deleteTemporaryFiles();
    await app.services.sqlite.deleteDatabaseFile();
  });
  await reportFailure(app, 'The old data couldn’t be cleared. Please try again.', deletion);
  await loadApp(app);
}
