import path from 'node:path';

import { test, type Page } from '@playwright/test';

import type { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { PROJECT_DIRECTORY } from '../../../scripts/expo-export';
import { getControl, tapControls } from '../support/interactions';

/** A string or a pattern is the accessibility label of a control to tap. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export type ScreenState = {
  /** Defaults to 'regular'. null is a fresh install. */
  scenario?: keyof typeof SCENARIOS | null;
  route?: string;
  steps?: Step[];
  /** Text whose presence proves that the state was reached. */
  text: string | RegExp;
  /** Also captures the scrolled end, if the content overflows. */
  hasEnd?: boolean;
};

export type ScreenStates = Record<string, ScreenState>;

async function runStep(page: Page, step: Step) {
  await (typeof step === 'function' ? step(page) : tapControls(page, step));
}

export async function openState(page: Page, state: ScreenState) {
  const { scenario = 'regular', route = '/', steps = [] } = state;
  await page.goto(scenario ? `${route}?scenario=${scenario}` : route);
  await getControl(page, /./).waitFor();
  for (const step of steps) await runStep(page, step);
}

export function getStateText(page: Page, { text }: ScreenState) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function saveScreenshot(page: Page, name: string) {
  const projectName = test.info().project.name;
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', projectName, `${name}.png`),
    // Affects only CSS animations, such as the ripple. The page's clock drives the others.
    animations: 'disabled',
  });
}
