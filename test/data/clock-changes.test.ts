import { HOUR_MS } from '@/domain/local-time';
import { getRemainingMs } from '@/domain/timer';
import { completeActivity } from '@/state/actions/completion-actions';
import { startTimer } from '@/state/actions/current-activity-actions';
import { pickRandomActivity } from '@/state/actions/pick-actions';
import { selectCurrentActivity } from '@/state/selectors/activity-selectors';
import { selectRemainingPickCount } from '@/state/selectors/menu-selectors';

import { launchApp, moveToForeground, type TestApp } from '../support/launch-app';
import { readStoredRows } from '../support/stored-data';

async function changeTimeZone(app: TestApp, timeZone: string) {
  app.services.device.setTimeZone(timeZone);
  await moveToForeground(app);
}

describe('at midnight', () => {
  const options = { usedPickCount: 5, time: '2027-01-09T23:59:30' };

  test('picks return while the app is open', async () => {
    const app = await launchApp(options);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.selectState(selectRemainingPickCount)).toBe(5);
  });

  test('picks return when the app leaves the background', async () => {
    const app = await launchApp(options);

    app.services.device.advanceTime({ seconds: 30 });
    await moveToForeground(app);

    expect(app.selectState(selectRemainingPickCount)).toBe(5);
  });

  test('a pick reads the new date before any timeout has fired', async () => {
    const app = await launchApp(options);

    app.services.device.advanceTime({ seconds: 30 });

    expect(await pickRandomActivity(app, null)).toBe('picked');
  });
});

describe('with daylight saving', () => {
  test.each([
    ['Europe/London', '2027-03-28T00:00', 23],
    ['Europe/London', '2027-10-31T00:00', 25],
    // These two transitions skip midnight and repeat the hour before it.
    ['America/Santiago', '2024-09-08T01:00', 23],
    ['America/Santiago', '2024-04-06T00:00', 25],
  ])('picks used in %s at %s return after %d hours', async (timeZone, time, hourCount) => {
    const app = await launchApp({ usedPickCount: 5, timeZone, time });

    jest.advanceTimersByTime(hourCount * HOUR_MS - 1);
    expect(app.selectState(selectRemainingPickCount)).toBe(0);
    jest.advanceTimersByTime(1);
    expect(app.selectState(selectRemainingPickCount)).toBe(5);
  });

  test.each(['2027-03-28T00:55Z', '2027-10-31T00:55Z'])(
    'a timer started at %s keeps its length',
    async (time) => {
      const app = await launchApp({ time });
      await startTimer(app, { ...app.getActivity('core-main-01'), durationLabel: '20 min' });

      await jest.advanceTimersByTimeAsync(15 * 60_000);

      const { timer } = app.selectState(selectCurrentActivity)!;
      expect(getRemainingMs(timer!, app.getState().now.timestamp)).toBe(5 * 60_000);
    },
  );

  test('completions in the repeated hour keep their true order', async () => {
    const app = await launchApp({ time: '2027-10-31T00:50Z' });
    await completeActivity(app, app.getActivity('core-amuse-01'));

    app.services.device.advanceTime({ minutes: 20 });
    await completeActivity(app, app.getActivity('core-amuse-01'));

    const completions = await app.database!.readAllCompletions();
    expect(completions.map(({ timeOfDay }) => timeOfDay)).toEqual(['01:10', '01:50']);
  });
});

describe('after a time zone change', () => {
  test('picks return if the local date has changed', async () => {
    const app = await launchApp({ usedPickCount: 5 });

    await changeTimeZone(app, 'Pacific/Auckland');

    expect(app.selectState(selectRemainingPickCount)).toBe(5);
  });

  test('returning to an earlier date does not refill its picks', async () => {
    const app = await launchApp({ usedPickCount: 5 });
    await changeTimeZone(app, 'Pacific/Auckland');
    await pickRandomActivity(app, null);

    await changeTimeZone(app, 'Pacific/Honolulu');

    expect(app.selectState(selectRemainingPickCount)).toBe(0);
  });

  test('completions keep their dates and times', async () => {
    const app = await launchApp({ completionCount: 8 });
    const initialCompletions = await app.database!.readAllCompletions();

    await changeTimeZone(app, 'Pacific/Auckland');

    expect(await app.database!.readAllCompletions()).toEqual(initialCompletions);
  });
});

test.each(['ar-EG', 'fa-IR', 'th-TH-u-ca-buddhist'])(
  'the locale %s stores the same rows as en-GB',
  async (locale) => {
    async function readRowsAfterUse(deviceLocale: string) {
      const app = await launchApp({ locale: deviceLocale });
      await pickRandomActivity(app, null);
      await completeActivity(app, app.getActivity('core-amuse-01'));
      return readStoredRows(app);
    }

    expect(await readRowsAfterUse(locale)).toEqual(await readRowsAfterUse('en-GB'));
  },
);
