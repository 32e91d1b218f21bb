import { writeFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/parse-backup';
import { FORMAT_VERSION } from '@/domain/format-version';

import backup from '../../../fixtures/version-1/backup.json';
import { chooseBackupFile } from '../../support/interactions';
import type { ScreenStates, Step } from '../screen-state';

function chooseText(text: string, repeatCount = 1): Step {
  return (page) => {
    const filePath = test.info().outputPath('backup.json');
    writeFileSync(filePath, text.repeat(repeatCount));
    return chooseBackupFile(page, filePath);
  };
}

function chooseBackup(overrides = {}) {
  return chooseText(JSON.stringify({ ...backup, ...overrides }));
}

function suspendFileReads(page: Page) {
  return page.evaluate(() => void (Blob.prototype.text = () => new Promise(() => {})));
}

function failFileReads(page: Page) {
  return page.evaluate(() => {
    Blob.prototype.text = () => Promise.reject(new Error('Injected failure in Blob.text'));
  });
}

const route = '/backup';
const { completions } = backup.tables;
const DUPLICATE_TABLES = { ...backup.tables, completions: [...completions, ...completions] };

export const BACKUP_STATES = {
  default: { route, text: 'Boxed up to go', hasEnd: true },
  exporting: {
    scenario: 'storage-slow',
    route,
    steps: [/^Save a backup/],
    text: 'Preparing your file',
  },
  'export-failed': {
    scenario: 'history-error',
    route,
    steps: [/^Export history/],
    text: 'couldn’t be made',
  },
  reading: { route, steps: [suspendFileReads, chooseBackup()], text: 'Reading your backup' },
  confirmation: { route, steps: [chooseBackup()], text: 'Restore this backup?', hasEnd: true },
  'confirmation-on-onboarding': {
    scenario: null,
    steps: [chooseBackup()],
    text: 'Restore this backup?',
  },
  restoring: {
    scenario: 'storage-slow',
    route,
    steps: [chooseBackup(), 'Replace and restore'],
    text: 'Restoring your backup',
  },
  restored: {
    route,
    steps: [chooseBackup(), 'Replace and restore'],
    text: 'Your backup is restored',
  },

  'file-too-large': {
    route,
    steps: [chooseText(' ', MAX_BACKUP_BYTE_COUNT + 1)],
    text: 'over 50 MB',
  },
  'file-unreadable': { route, steps: [failFileReads, chooseBackup()], text: 'couldn’t be opened' },
  'file-empty': { route, steps: [chooseText('')], text: 'That file is empty' },
  'file-truncated': { route, steps: [chooseText('{"format":')], text: 'cut short' },
  'file-foreign': { route, steps: [chooseText('[]')], text: 'isn’t a Dopamine Menu backup' },
  'file-newer-version': {
    route,
    steps: [chooseBackup({ version: FORMAT_VERSION + 1 })],
    text: 'from a newer version',
  },
  'file-invalid-record': {
    route,
    steps: [chooseBackup({ profile: {} })],
    text: 'missing or damaged',
  },
  'file-duplicate-record': {
    route,
    steps: [chooseBackup({ tables: DUPLICATE_TABLES })],
    text: 'same entry twice',
  },
  'file-points-mismatch': {
    route,
    steps: [chooseBackup({ profile: { ...backup.profile, points: 1000 } })],
    text: 'don’t match its history',
  },
} satisfies ScreenStates;
