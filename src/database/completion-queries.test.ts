import { putRecord } from '@/domain/tables';

import { getSeedCompletionId } from '../../dev/scenarios/seed-history';
import { buildCompletion, getIds } from '../../test/support/factories';
import { launchApp, type TestApp } from '../../test/support/launch-app';

async function readPagedIds(
  app: TestApp,
  pageSize: number,
  cursor: string | null = null,
): Promise<string[]> {
  const { completions, nextCursor } = await app.database!.readCompletionPage(cursor, pageSize);
  const laterIds = nextCursor === null ? [] : await readPagedIds(app, pageSize, nextCursor);
  return [...getIds(completions), ...laterIds];
}

function launchWithCompletions(overrides: Parameters<typeof buildCompletion>[0][]) {
  const rows = overrides.map((fields) => putRecord('completions', buildCompletion(fields)));
  return launchApp({ createExtraRecords: () => rows });
}

function explainLatestStatement({ services: { sqlite } }: TestApp) {
  return sqlite
    .queryRows(`EXPLAIN QUERY PLAN ${sqlite.statements.at(-1)}`)
    .map((row) => row.detail);
}

test.each([1, 4, 12, 13])(
  'pages of %d return each completion once, newest first',
  async (pageSize) => {
    const app = await launchApp({ completionCount: 12 });

    const expectedIds = Array.from({ length: 12 }, (_, index) => getSeedCompletionId(11 - index));
    expect(await readPagedIds(app, pageSize)).toEqual(expectedIds);
  },
);

test('a page boundary loses no completion of the same instant', async () => {
  const app = await launchWithCompletions([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);

  expect(await readPagedIds(app, 2)).toEqual(['c', 'b', 'a']);
});

test('orders by local date first, so that travel does not split a day', async () => {
  const app = await launchWithCompletions([
    { id: 'first', localDate: '2027-01-09', completedAt: '2027-01-09T10:00:00.000Z' },
    { id: 'second', localDate: '2027-01-10', completedAt: '2027-01-09T12:00:00.000Z' },
    { id: 'third', localDate: '2027-01-09', completedAt: '2027-01-09T22:00:00.000Z' },
  ]);

  expect(await readPagedIds(app, 10)).toEqual(['second', 'third', 'first']);
});

test('continues after a page that holds only an invalid row', async () => {
  const app = await launchWithCompletions([
    { id: 'a' },
    { id: 'b', activityTitle: '' },
    { id: 'c' },
  ]);

  expect(await readPagedIds(app, 1)).toEqual(['c', 'a']);
});

test('counts the completions of every course', async () => {
  const app = await launchWithCompletions([{ id: 'a' }, { id: 'b' }, { id: 'c', course: 'main' }]);

  expect(await app.database!.countCompletionsByCourse()).toEqual({
    special: 0,
    amuse: 0,
    starter: 2,
    main: 1,
    dessert: 0,
  });
});

test('a page searches completionsByTime and needs no sort', async () => {
  const app = await launchApp({ completionCount: 50 });

  await app.database!.readCompletionPage(null, 10);

  expect(explainLatestStatement(app)).toEqual([
    expect.stringMatching(/^SEARCH .*INDEX completionsByTime/),
  ]);
});

test('the counts scan completionsByCourse and need no sort', async () => {
  const app = await launchApp({ completionCount: 50 });

  await app.database!.countCompletionsByCourse();

  expect(explainLatestStatement(app)).toEqual([expect.stringMatching(/INDEX completionsByCourse/)]);
});
