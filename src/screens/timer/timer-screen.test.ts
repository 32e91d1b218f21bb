import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/local-time';

import { STARTER } from '../../../test/support/catalogue-samples';
import {
  advanceTimers,
  relaunchApp,
  renderApp,
  runExternalEvent,
  type RenderOptions,
} from '../../../test/support/render-app';
import {
  getAnnouncements,
  getButton,
  getSwitch,
  queryButton,
} from '../../../test/support/screen-queries';
import { type TestServices } from '../../../test/support/test-services';
import {
  navigateBack,
  pressButton,
  pressButtons,
  returnFromBackground,
  toggleSwitch,
} from '../../../test/support/user-actions';

const ALERT_SWITCH = 'Notify me at the end';

async function renderTimer(options?: RenderOptions) {
  const services = await renderApp({ ...options, url: STARTER.url });
  await pressButton('Start a 5 min timer');
  return services;
}

/** Skips all but the last second, because rendering every tick is slow. */
async function advanceToEnd(services: TestServices) {
  await returnFromBackground(services, { minutes: 4, seconds: 59 });
  await advanceTimers(SECOND_MS);
}

test('shows the instructions and counts down', async () => {
  await renderTimer();

  await advanceTimers(10 * SECOND_MS);

  expect(screen.getByText(STARTER.instructions)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName('4:50 left');
});

test('Pause stops the countdown, and Resume continues it', async () => {
  await renderTimer();

  await pressButton('Pause');
  await advanceTimers(5 * SECOND_MS);
  expect(screen.getByRole('timer')).toHaveAccessibleName('5:00 left, paused');

  await pressButton('Resume');
  await advanceTimers(5 * SECOND_MS);
  expect(screen.getByRole('timer')).toHaveAccessibleName('4:55 left');
});

test('the bar shows the remaining time after a restart, and opens the timer', async () => {
  const services = await renderTimer();

  services.device.advanceTime({ minutes: 2 });
  await relaunchApp(services);
  expect(screen.getByText('3:00 left')).toBeOnTheScreen();

  await pressButton(/^Now serving/);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('"Show the timer" does not restart it', async () => {
  const services = await renderTimer();
  await returnFromBackground(services, { seconds: 90 });

  await pressButtons('Close', 'Show the timer');

  expect(screen.getByRole('timer')).toHaveAccessibleName(/^3:/);
});

test.each([
  [['Done', 'Back to the menu'], '10 points'],
  [['Not now'], '0 points'],
])('%j ends a running timer with %s', async (buttonNames, expectedPoints) => {
  await renderTimer();

  await pressButtons(...buttonNames);

  expect(screen.getByLabelText(expectedPoints)).toBeOnTheScreen();
  expect(queryButton(/^Now serving/)).toBeNull();
});

test('a timer left open for 24 hours navigates to the Menu', async () => {
  const services = await renderTimer();
  await pressButton('Pause');

  await returnFromBackground(services, { hours: 24 });

  expect(screen).toHavePathname('/');
});

describe('the end', () => {
  test('is signalled once', async () => {
    const services = await renderTimer();

    await advanceToEnd(services);
    await advanceTimers(5 * SECOND_MS);

    expect(getAnnouncements()).toEqual(['The timer has finished.']);
    expect(services.device.playedHaptics).toEqual(['success']);
  });

  test('does not complete the activity', async () => {
    const services = await renderTimer();

    await advanceToEnd(services);
    await pressButtons('Close', 'Back');

    expect(screen.getByText('Timer finished')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 points')).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  test('is held only while the timer shows', async () => {
    const services = await renderTimer();
    expect(services.device.getWakeLockCount()).toBe(1);

    await pressButton('Close');

    expect(services.device.getWakeLockCount()).toBe(0);
  });

  test('is released at the end, and acquired again by "Go again"', async () => {
    const services = await renderTimer();

    await advanceToEnd(services);
    expect(services.device.getWakeLockCount()).toBe(0);

    await pressButton('Go again');
    expect(services.device.getWakeLockCount()).toBe(1);
  });
});

describe('the notification', () => {
  test('is scheduled only after its switch is turned on', async () => {
    const { notifications } = await renderTimer();
    expect(notifications.getSchedule().timer).toBeNull();

    await toggleSwitch(ALERT_SWITCH);

    expect(getSwitch(ALERT_SWITCH)).toBeChecked();
    expect(notifications.getSchedule().timer).not.toBeNull();
  });

  test('stays off, with a note, if permission is denied', async () => {
    await renderTimer({ notificationPermission: 'denied' });

    await toggleSwitch(ALERT_SWITCH);

    expect(getSwitch(ALERT_SWITCH)).not.toBeChecked();
    expect(getButton('Open phone settings')).toBeOnTheScreen();
  });

  test('a tap that launches the app opens the timer above the Menu', async () => {
    const services = await renderTimer();
    // The adapter reports a launch tap while the listener is being added.
    jest.spyOn(services.notifications, 'addTapListener').mockImplementationOnce((listener) => {
      listener('timer');
      return () => {};
    });

    await relaunchApp(services);
    expect(screen).toHavePathname('/timer');

    await navigateBack();
    expect(screen).toHavePathname('/');
  });

  test.each([
    { state: 'the timer showing', buttonNames: [], expectedPathname: '/timer' },
    { state: 'the Menu showing', buttonNames: ['Close', 'Back'], expectedPathname: '/timer' },
    { state: 'the activity done', buttonNames: ['Done'], expectedPathname: '/' },
  ])('a tap with $state opens $expectedPathname', async ({ buttonNames, expectedPathname }) => {
    const { notifications } = await renderTimer();
    await pressButtons(...buttonNames);

    await runExternalEvent(() => notifications.emitTap('timer'));

    expect(screen).toHavePathname(expectedPathname);
  });
});
