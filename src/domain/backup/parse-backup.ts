import * as v from 'valibot';

import { sumPoints } from '../completion';
import { FORMAT_VERSION } from '../format-version';
import { BACKUP_FORMAT, BackupSchema, getBackupRows, type Backup } from './backup';

export const MAX_BACKUP_BYTE_COUNT = 50_000_000;

export type BackupErrorCode =
  | 'too-large'
  | 'unreadable'
  | 'empty'
  | 'truncated'
  | 'foreign'
  | 'newer-version'
  | 'invalid-record'
  | 'duplicate-record'
  | 'points-mismatch';

export type BackupParseResult = { backup: Backup } | { errorCode: BackupErrorCode };

const HeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

/** In a re-saved file, the truncated part can hold the format field, so other keys also count. */
const BACKUP_MARKERS = [`"${BACKUP_FORMAT}"`, '"pointsAtLastUnlock"', '"activityTitle"'];

/** Whether text that is not valid JSON appears to be part of a backup. */
function isPartialBackup(text: string): boolean {
  const expectedPrefix = `{"format":"${BACKUP_FORMAT}"`;
  return expectedPrefix.startsWith(text) || BACKUP_MARKERS.some((marker) => text.includes(marker));
}

function hasDuplicateRow(backup: Backup): boolean {
  const rowKeys = getBackupRows(backup).map(({ tableId, rowId }) => `${tableId}/${rowId}`);
  return new Set(rowKeys).size < rowKeys.length;
}

function validateBackup(content: unknown): BackupParseResult {
  if (!v.is(HeaderSchema, content)) return { errorCode: 'foreign' };
  if (typeof content.version === 'number' && content.version > FORMAT_VERSION) {
    return { errorCode: 'newer-version' };
  }

  const result = v.safeParse(BackupSchema, content, { abortEarly: true });
  if (!result.success) return { errorCode: 'invalid-record' };

  const backup = result.output;
  if (hasDuplicateRow(backup)) return { errorCode: 'duplicate-record' };
  if (backup.profile.points !== sumPoints(backup.tables.completions)) {
    return { errorCode: 'points-mismatch' };
  }
  return { backup };
}

export function parseBackup(fileText: string): BackupParseResult {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return { errorCode: 'empty' };

  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    return { errorCode: isPartialBackup(text) ? 'truncated' : 'foreign' };
  }
  return validateBackup(content);
}
