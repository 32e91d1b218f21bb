import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { FORMAT_VERSION } from '@/domain/format-version';
import { retryLoad } from '@/state/actions/load-actions';
import { selectPoints } from '@/state/selectors/profile-selectors';

import { launchApp, startTestApp } from '../support/launch-app';
import { createTestServices, type TestServices } from '../support/test-services';

/** The store is offline, so that a launch runs only the statements of the load. */
const OPTIONS = { completionCount: 8, storeConnection: 'offline' } as const;

async function expectFailedLoad(services: TestServices, expectedStatus = 'failed') {
  const initialBytes = readFileSync(services.sqlite.filePath);

  const app = await startTestApp(services);

  expect(app.getState().loadStatus).toBe(expectedStatus);
  expect(readFileSync(services.sqlite.filePath).equals(initialBytes)).toBe(true);
  return app;
}

async function countLoadStatements() {
  const services = await createTestServices(OPTIONS);
  const seedStatementCount = services.sqlite.statements.length;
  await startTestApp(services);
  return services.sqlite.statements.length - seedStatementCount;
}

test('a failure at any statement of the load leaves the file byte-identical', async () => {
  const statementCount = await countLoadStatements();
  expect(statementCount).toBeGreaterThan(10);

  for (let offset = 0; offset < statementCount; offset += 1) {
    const services = await createTestServices(OPTIONS);
    services.sqlite.failStatementAt(offset);
    const app = await expectFailedLoad(services);

    await retryLoad(app);
    expect(app.selectState(selectPoints)).toBe(80);
  }
});

test('a retry succeeds after a failure at any statement of the first launch', async () => {
  const { statements } = (await launchApp({ isOnboardingDone: false })).services.sqlite;

  for (const offset of statements.keys()) {
    const services = await createTestServices({ isOnboardingDone: false });
    services.sqlite.failStatementAt(offset);
    const app = await startTestApp(services);

    await retryLoad(app);

    expect(app.getState().loadStatus).toBe('ready');
  }
});

test('a file that is not a database stays byte-identical', async () => {
  const services = await createTestServices(OPTIONS);
  writeFileSync(services.sqlite.filePath, 'Not a database. '.repeat(1000));

  await expectFailedLoad(services);
});

test('a truncated database stays byte-identical', async () => {
  const services = await createTestServices(OPTIONS);
  truncateSync(services.sqlite.filePath, 20_000);

  await expectFailedLoad(services);
});

test('a database of a newer format stays byte-identical', async () => {
  const services = await createTestServices({ formatVersion: FORMAT_VERSION + 1 });

  await expectFailedLoad(services, 'newer-format');
});
