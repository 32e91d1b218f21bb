import { createBackup } from './backup';
import { MAX_BACKUP_BYTE_COUNT } from './parse-backup';
import {
  buildCompletion,
  buildProfileRow,
  buildRecords,
  NOW,
} from '../../../test/support/factories';
import { MAX_TITLE_LENGTH } from '../activity';
import { putRecord } from '../tables';

const UUID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

test('a backup holds neither the Premium status nor the pick usage', () => {
  const records = buildRecords([
    buildProfileRow({ isPremium: true }),
    putRecord('pickUsage', { localDate: NOW.localDate, count: 1, activityIds: [] }),
  ]);

  expect(JSON.stringify(createBackup(records, [], NOW))).not.toMatch(/premium|pickUsage/i);
});

// JSON escapes a quotation mark to two bytes.
test.each(['a', '"'])(
  '100,000 completions whose titles are 80 of %s fit the size limit',
  (character) => {
    const activityTitle = character.repeat(MAX_TITLE_LENGTH);
    const completions = Array(100_000).fill(
      buildCompletion({ id: UUID, activityId: UUID, activityTitle }),
    );

    const backup = createBackup(buildRecords([buildProfileRow()]), completions, NOW);

    expect(Buffer.byteLength(JSON.stringify(backup))).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
  },
);
