import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  chooseBackupFile,
  getControl,
  scrollContent,
  swipeLeft,
  tapControls,
} from './support/interactions';

test('keeps the points of a new user’s first completion after a reload', async ({ page }) => {
  await page.goto('/');
  await tapControls(page, 'Skip', 'Lift the cloche', 'Do this', 'Done', 'Back to the menu');

  await page.reload();

  await expect(getControl(page, '10 points')).toBeVisible();
});

test('scrolls the Menu to the new row after Save', async ({ page }) => {
  await page.goto('/?scenario=regular');
  await tapControls(page, /^Add your own to/, /^Dessert,/);
  await getControl(page, 'What is it?').fill('Smell the coffee jar');

  await tapControls(page, 'Save');

  await expect(getControl(page, /^Smell the coffee jar/)).toBeInViewport({ ratio: 1 });
});

test('scrolls the Menu to the new activities after "See on menu"', async ({ page }) => {
  // On a taller screen, the first new row is in the viewport without scrolling.
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?scenario=near-unlock');
  await tapControls(page, 'Lift the cloche', 'Do this', 'Done', 'See what you’ve earned');

  await tapControls(page, 'See on menu');

  await expect(getControl(page, /Fresh Air, New$/)).toBeInViewport({ ratio: 1 });
});

test('keeps the pick button in the viewport when the Menu is scrolled', async ({ page }) => {
  await page.goto('/?scenario=regular');
  await expect(getControl(page, /^Add your own to/)).toBeInViewport();

  await scrollContent(page, 900);

  await expect(page.getByText('What sounds good?')).not.toBeInViewport();
  await expect(getControl(page, 'Lift the cloche')).toBeInViewport({ ratio: 1 });
});

test('reveals Undo when a History row is swiped', async ({ page }) => {
  await page.goto('/history?scenario=regular');
  const row = getControl(page, /, 10 points$/);
  await row.tap({ trial: true });

  await swipeLeft(row, 120);

  await expect(getControl(page, /^Undo /)).toBeInViewport({ ratio: 0.9 });
});

test('restores a downloaded backup on a fresh install', async ({ page }) => {
  await page.goto('/backup?scenario=regular');
  const download = page.waitForEvent('download');
  await tapControls(page, /^Save a backup/);
  const backupPath = await (await download).path();

  await page.goto('/');
  await chooseBackupFile(page, backupPath);
  await tapControls(page, 'Restore it');

  await expect(getControl(page, '80 points')).toBeVisible();
});
