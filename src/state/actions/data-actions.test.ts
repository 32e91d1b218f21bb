import { pickBackup, shareBackup, shareHistoryCsv } from './data-actions';
import { pickRandomActivity } from './pick-actions';
import { launchApp } from '../../../test/support/launch-app';

test('shares one JSON backup that is named for the local date', async () => {
  const app = await launchApp({ time: '2027-01-09T15:00Z', timeZone: 'Pacific/Auckland' });

  await shareBackup(app);

  expect(app.services.files.sharedFiles).toMatchObject([
    { name: 'dopamine-menu-backup-2027-01-10.json', mimeType: 'application/json' },
  ]);
});

test('exports a CSV header and a row per completion', async () => {
  const app = await launchApp({ completionCount: 1001 });

  await shareHistoryCsv(app);

  expect(app.services.files.sharedFiles[0]!.text.split('\r\n')).toHaveLength(1002);
});

test.each([shareBackup, shareHistoryCsv])(
  '%p shares no partial file after a failed read',
  async (shareFile) => {
    const app = await launchApp({ completionCount: 1001 });
    // The count and the first page succeed, and the second page fails.
    app.services.sqlite.failStatementAt(2);

    await shareFile(app);

    expect(app.services.files.sharedFiles).toEqual([]);
    expect(app.getState().message?.text).toContain('The file couldn’t be made');
  },
);

test('an open share sheet does not block other actions', async () => {
  const app = await launchApp();
  jest.spyOn(app.services.files, 'shareTextFile').mockReturnValue(new Promise(() => {}));

  void shareBackup(app);

  expect(await pickRandomActivity(app, null)).toBe('picked');
});

test('pickBackup resolves to null when the picker is cancelled', async () => {
  expect(await pickBackup(await launchApp())).toBeNull();
});

test.each([
  ['refuses a file over 50 MB before reading it', 50_000_001, 'too-large'],
  ['reports a file that cannot be read', 50_000_000, 'unreadable'],
])('pickBackup %s', async (_name, byteCount, errorCode) => {
  const app = await launchApp();
  const readText = () => Promise.reject(new Error('Read failed'));
  jest.spyOn(app.services.files, 'pickFile').mockResolvedValue({ byteCount, readText });

  expect(await pickBackup(app)).toEqual({ errorCode });
});
