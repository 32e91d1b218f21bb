import { getSingleton } from '@/domain/records';

import { resetDatabase, retryLoad, shareDatabaseFile } from './load-actions';
import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { launchApp, restartApp, startTestApp } from '../../../test/support/launch-app';
import { createTestServices } from '../../../test/support/test-services';
import { selectIsOnboardingDone, selectPoints } from '../selectors/profile-selectors';

test('a first launch records the catalogue version', async () => {
  const { records, catalogue } = (await launchApp({ isOnboardingDone: false })).getState();

  expect(getSingleton(records.catalogueMeta)?.version).toBe(catalogue.version);
});

test('the app opens even if the catalogue version cannot be recorded', async () => {
  const services = await createTestServices({ failingSql: /^INSERT/ });
  services.sqlite.executeScript('DELETE FROM catalogueMeta');

  expect((await startTestApp(services)).getState().loadStatus).toBe('ready');
});

test('a failed retry shows a message', async () => {
  const app = await launchApp(SCENARIOS['load-error']);

  await retryLoad(app);

  expect(app.getState().message?.text).toContain('It still won’t open');
});

test('a failure to share the database file shows a message', async () => {
  const app = await launchApp(SCENARIOS['load-error']);
  jest.spyOn(app.services.sqlite, 'shareDatabaseFile').mockRejectedValue(new Error());

  await shareDatabaseFile(app);

  expect(app.getState().message?.text).toContain('The file couldn’t be shared');
});

test('resetting a database that does not open leads to Onboarding', async () => {
  const app = await launchApp(SCENARIOS['newer-format']);

  await resetDatabase(app);

  expect(app.getState().loadStatus).toBe('ready');
  expect(app.selectState(selectIsOnboardingDone)).toBe(false);
});

test('a reset leaves an open database intact', async () => {
  const app = await launchApp({ completionCount: 2 });

  await resetDatabase(app);

  expect((await restartApp(app)).selectState(selectPoints)).toBe(20);
});
