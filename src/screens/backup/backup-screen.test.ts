import { screen } from '@testing-library/react-native';

import { STARTER } from '../../../test/support/catalogue-samples';
import { renderApp } from '../../../test/support/render-app';
import { getHeading } from '../../../test/support/screen-queries';
import { readFixture } from '../../../test/support/stored-data';
import { openLink, pressButton, pressButtons } from '../../../test/support/user-actions';

/** Saves a backup of 30 points and one own activity, and offers it to the file picker. */
async function renderWithBackup() {
  const services = await renderApp({ completionCount: 3, ownActivityCount: 1, url: '/settings' });
  await pressButtons('Backup and export', 'Save a backup');
  services.files.setPickedFile(services.files.sharedFiles[0]!.text);
  return services;
}

test.each([
  ['Save a backup', 'dopamine-menu-backup-2027-01-09.json'],
  ['Export history', 'dopamine-menu-history-2027-01-09.csv'],
])('"%s" shares %s', async (buttonName, name) => {
  const { files } = await renderApp({ completionCount: 1, url: '/backup' });

  await pressButton(buttonName);

  expect(files.sharedFiles).toMatchObject([{ name }]);
});

test('a slow export shows its progress', async () => {
  await renderApp({ url: '/backup', pendingSql: /FROM completions/ });

  await pressButton('Save a backup');

  expect(screen.getByRole('progressbar', { name: 'Preparing your file' })).toBeOnTheScreen();
});

test('a failed export closes the progress dialog and shows a message', async () => {
  await renderApp({ url: '/backup', failingSql: /FROM completions/ });

  await pressButton('Save a backup');

  expect(screen.getByText('The file couldn’t be made. Please try again.')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a restore shows the backup’s date and counts first', async () => {
  await renderWithBackup();

  await pressButton('Restore a backup');

  expect(screen.getByText(/^Saved on 9 January 2027/)).toHaveTextContent(
    /3 things done, 30 points 0 packs earned 1 activity of your own/,
  );
});

test.each([
  ['Replace and restore', '30 points'],
  ['Cancel', '40 points'],
])('"%s" after a further completion leaves %s', async (buttonName, expectedPoints) => {
  await renderWithBackup();
  await openLink(STARTER.url);
  await pressButtons('Done', 'Back to the menu');
  await openLink('/backup');

  await pressButtons('Restore a backup', buttonName, 'Back');

  expect(screen.getByLabelText(expectedPoints)).toBeOnTheScreen();
});

test('a restore from Onboarding opens the restored Menu', async () => {
  await renderWithBackup();
  await pressButtons('Back', 'Erase all data', 'Erase everything');

  await pressButtons('Restore a backup', 'Restore it');

  expect(screen.getByLabelText('30 points')).toBeOnTheScreen();
  expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
});

test('cancelling the file picker shows no dialog', async () => {
  await renderApp({ url: '/backup' });

  await pressButton('Restore a backup');

  expect(getHeading('Backup and export')).toBeOnTheScreen();
});

test.each([
  ['oversized', readFixture('backup.json'), 60_000_000, /over 50 MB/],
  ['empty', '', 0, /is empty/],
  ['truncated', readFixture('backup.json').slice(0, 500), 500, /cut short/],
  ['foreign', '{"habits":[]}', 13, /isn’t a Dopamine Menu backup/],
])(
  'the message for a file that is %s names the cause',
  async (_kind, fileText, byteCount, expectedText) => {
    const { files } = await renderApp({ url: '/backup' });
    files.setPickedFile(fileText, byteCount);

    await pressButton('Restore a backup');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('another file can be chosen after one is refused', async () => {
  const { files } = await renderApp({ url: '/backup' });
  files.setPickedFile('');
  await pressButton('Restore a backup');
  files.setPickedFile(readFixture('backup.json'));

  await pressButton('Choose another file');

  expect(getHeading('Restore this backup?')).toBeOnTheScreen();
});
