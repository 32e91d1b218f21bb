import { screen, userEvent } from '@testing-library/react-native';

import { type TimePickerProps } from '@/domain/services/time-picker';

import { renderApp, runExternalEvent, type RenderOptions } from '../../../test/support/render-app';
import {
  getButton,
  getHeading,
  getHeadingTexts,
  getSwitch,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  openTab,
  pressButton,
  pressButtons,
  returnFromBackground,
  toggleSwitch,
} from '../../../test/support/user-actions';

function renderSettings(options?: RenderOptions) {
  return renderApp({ ...options, url: '/settings' });
}

test.each([
  ['Menu preferences', '/preferences'],
  ['History', '/history'],
])('"%s" opens %s', async (name, expectedPathname) => {
  await renderSettings();

  // On iOS the History tab is a second button with this name.
  await userEvent.press(screen.getAllByRole('button', { name })[0]!);

  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  ['the version', ['About'], 'Version 1.0.0'],
  ['the medical note', ['About'], /It is not medical care/],
  ['the privacy text', ['About', 'Privacy'], /An iPhone’s own device backup includes app data/],
  ['the terms', ['About', 'Terms'], 'Cancelling'],
])('About has %s', async (_content, buttonNames, expectedText) => {
  await renderSettings();

  await pressButtons(...buttonNames);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the daily reminder', () => {
  test('switching it on requests permission and schedules 18:00', async () => {
    const { notifications } = await renderSettings({ notificationPermission: 'undetermined' });
    expect(notifications.getPermissionRequestCounts().notifications).toBe(0);

    await toggleSwitch('Daily reminder');

    expect(getButton('Time, 18:00')).toBeOnTheScreen();
    expect(notifications.getSchedule().reminder).toBe('18:00');
  });

  test('switching it off cancels it', async () => {
    const { notifications } = await renderSettings({ profile: { reminderEnabled: true } });

    await toggleSwitch('Daily reminder');

    expect(queryButton('Time')).toBeNull();
    expect(notifications.getSchedule().reminder).toBeNull();
  });

  test('the time picker changes its time', async () => {
    const TimePicker = jest.fn((_props: TimePickerProps) => null);
    await renderSettings({ TimePicker, is24HourClock: false, profile: { reminderEnabled: true } });

    await pressButton('Time, 6:00 pm');
    await runExternalEvent(() => TimePicker.mock.lastCall![0].onChange('07:30'));

    expect(getButton('Time, 7:30 am')).toBeOnTheScreen();
  });

  test('a revoked permission turns it off and offers the system settings', async () => {
    const services = await renderSettings({ profile: { reminderEnabled: true } });
    const openSystemSettings = jest.spyOn(services.notifications, 'openSystemSettings');

    services.notifications.setPermission('denied');
    await returnFromBackground(services);
    await pressButton('Open phone settings');

    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['/settings', '/about'])('tapping it on %s opens the Menu at no cost', async (url) => {
    const { notifications } = await renderApp({ url });

    await runExternalEvent(() => notifications.emitTap('reminder'));

    await pressButton('What suits right now?');
    expect(screen.getByText('Picks left today: 5/5')).toBeOnTheScreen();
  });
});

describe('the subscription', () => {
  test('"Restore purchases" reports its result and updates the status', async () => {
    const { billing } = await renderSettings();
    await billing.purchaseProduct('premium_monthly');

    await pressButton('Restore purchases');

    expect(screen.getByText('Premium is restored. Welcome back.')).toBeOnTheScreen();
    expect(getButton('You have Premium')).toBeOnTheScreen();
  });

  test('"Manage subscription" opens the store', async () => {
    const { billing } = await renderSettings({ isPremium: true });
    jest.spyOn(billing, 'openSubscriptionManagement');

    await pressButton('Manage subscription');

    expect(billing.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });
});

describe('Erase all data', () => {
  test('asks first, and says that a subscription continues', async () => {
    await renderSettings({ completionCount: 3 });

    await pressButton('Erase all data');
    expect(screen.getByText(/A subscription continues/)).toBeOnTheScreen();

    await pressButton('Keep my data');
    await openTab('Menu');
    expect(screen.getByLabelText('30 points')).toBeOnTheScreen();
  });

  test('returns to Onboarding, and then to an empty Menu', async () => {
    await renderSettings({ completionCount: 3 });

    await pressButtons('Erase all data', 'Erase everything', 'Skip');

    expect(getHeading('What sounds good?')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 points')).toBeOnTheScreen();
  });

  test('its dialog hides the screen behind it from screen readers', async () => {
    await renderSettings();

    await pressButton('Erase all data');

    expect(getHeadingTexts()).toEqual(['Erase all data?']);
  });

  test('its dialog does not cover the Menu after a reminder tap', async () => {
    const { notifications } = await renderSettings();
    await pressButton('Erase all data');

    await runExternalEvent(() => notifications.emitTap('reminder'));

    expect(getHeading('What sounds good?')).toBeOnTheScreen();
  });
});
