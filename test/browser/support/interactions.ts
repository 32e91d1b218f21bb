import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

/** Exceeds the interval in which the app ignores a second tap at the same position. */
export const TAP_INTERVAL_MS = 400;

const TAP_ATTEMPT_TIMEOUT_MS = 8000;
const SWIPE_STEP_COUNT = 10;

/** Finds a control of any role by its accessibility label, except on a covered screen. */
export function getControl(page: Page, label: string | RegExp) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"], [aria-hidden="true"] *)'))
    .first();
}

export async function tapControls(page: Page, ...labels: (string | RegExp)[]) {
  for (const label of labels) {
    // One attempt keeps waiting for its first match, even after another screen has covered it.
    await expect(() => getControl(page, label).tap({ timeout: TAP_ATTEMPT_TIMEOUT_MS })).toPass({
      timeout: 4 * TAP_ATTEMPT_TIMEOUT_MS,
    });
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

export async function getCenterPoint(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function swipeLeft(locator: Locator, distance: number) {
  const page = locator.page();
  const { x, y } = await getCenterPoint(locator);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x - (distance * step) / SWIPE_STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Scrolls the vertical scroll view at the viewport's centre. Resolves to whether it moved. */
export function scrollContent(page: Page, distance: number) {
  return page.evaluate((offset) => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY));
    if (!scrollView) return false;
    const initialOffset = scrollView.scrollTop;
    scrollView.scrollTop += offset;
    return scrollView.scrollTop !== initialOffset;
  }, distance);
}

export async function openBackupChooser(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControls(page, /^Restore a backup/);
  return fileChooser;
}

export async function chooseBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = await openBackupChooser(page);
  await fileChooser.setFiles(file);
}
