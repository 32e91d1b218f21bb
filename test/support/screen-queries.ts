import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export type Name = string | RegExp;

/** A string matches a whole name, or a row's title without the details after its comma. */
function createNamePattern(name: Name) {
  return typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}(, |$)`) : name;
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name: createNamePattern(name) });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name: createNamePattern(name) });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function getRadio(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getSwitch(name: Name) {
  return screen.getByRole('switch', { name: createNamePattern(name) });
}

/** The accessible names of the matching buttons, in render order. */
export function getButtonNames(name: Name): string[] {
  return screen
    .queryAllByRole('button', { name: createNamePattern(name) })
    .map((button) => button.props.accessibilityLabel);
}

export function getHeadingTexts(): string[] {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

/** On Chef’s Pick, the activity's title is the heading after the screen's own. */
export function getPickedTitle() {
  const [screenTitle, activityTitle] = getHeadingTexts();
  if (screenTitle !== 'Chef’s Pick' || !activityTitle) {
    throw new Error(`Expected a pick result, but the screen title is "${screenTitle}"`);
  }
  return activityTitle;
}

/** Everything sent to the screen reader during the test. React Native's preset records it. */
export function getAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([text]) => text);
}
