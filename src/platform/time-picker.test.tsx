import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render } from '@testing-library/react-native';
import { type Calendar, getCalendars } from 'expo-localization';
import { DateTime, Settings } from 'luxon';
import { Platform } from 'react-native';

import { TimePicker } from './time-picker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));
jest.mock('expo-localization');

const DEFAULT_LOCALE = Settings.defaultLocale;

async function renderPicker({ timeOfDay = '18:00', timeZone = 'Europe/London' } = {}) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await render(
    <TimePicker timeOfDay={timeOfDay} is24HourClock accentColor="green" {...handlers} />,
  );

  const [nativeProps] = jest.mocked(DateTimePicker).mock.lastCall!;
  // Only the iOS picker applies timeZoneName.
  const zone = (Platform.OS === 'ios' && nativeProps.timeZoneName) || timeZone;
  const displayedTime = DateTime.fromJSDate(nativeProps.value, { zone });

  function selectTime(hour: number, minute: number) {
    const selectedTime = displayedTime.set({ hour, minute });
    const nativeEvent = { timestamp: selectedTime.toMillis(), utcOffset: 0 };
    nativeProps.onValueChange?.({ nativeEvent }, selectedTime.toJSDate());
  }

  return { ...handlers, nativeProps, displayedTime, selectTime };
}

afterEach(() => {
  jest.restoreAllMocks();
  Settings.defaultLocale = DEFAULT_LOCALE;
});

describe.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'America/St_Johns'])(
  'when the device zone is %s and the engine zone is stale',
  (timeZone) => {
    test('displays timeOfDay', async () => {
      const { displayedTime } = await renderPicker({ timeOfDay: '23:45', timeZone });

      expect(displayedTime.toFormat('HH:mm')).toBe('23:45');
    });

    test('reports the selected time', async () => {
      const { onChange, selectTime } = await renderPicker({ timeZone });

      selectTime(0, 5);

      expect(onChange).toHaveBeenCalledWith('00:05');
    });
  },
);

test('reports a time that daylight saving skips on the current date', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-28T12:00:00Z'));
  const { onChange, selectTime } = await renderPicker({ timeZone: 'Europe/London' });

  selectTime(1, 30);

  expect(onChange).toHaveBeenCalledWith('01:30');
});

test('uses a date on which no zone changes its offset', async () => {
  const { displayedTime } = await renderPicker();

  const zonesWithTransition = Intl.supportedValuesOf('timeZone').filter((zone) => {
    const localTime = displayedTime.setZone(zone, { keepLocalTime: true });
    return localTime.minus({ days: 1 }).offset !== localTime.plus({ days: 1 }).offset;
  });

  expect(zonesWithTransition).toEqual([]);
});

test('reports ASCII digits in a locale with other digits', async () => {
  Settings.defaultLocale = 'ar-EG';
  const { onChange, selectTime } = await renderPicker();

  selectTime(9, 30);

  expect(onChange).toHaveBeenCalledWith('09:30');
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('renders the wheel', async () => {
    const { nativeProps } = await renderPicker();

    expect(nativeProps).toMatchObject({ mode: 'time', display: 'spinner' });
  });

  test('stays open after a selection', async () => {
    const { onClose, selectTime } = await renderPicker();

    selectTime(9, 30);

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('renders the dialog in the clock format of the device', async () => {
    const { nativeProps } = await renderPicker();

    expect(nativeProps).toMatchObject({ mode: 'time', presentation: 'dialog', is24Hour: true });
  });

  test('closes after a selection', async () => {
    const { onClose, selectTime } = await renderPicker();

    selectTime(9, 30);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when dismissed', async () => {
    const { nativeProps, onChange, onClose } = await renderPicker();

    nativeProps.onDismiss?.();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
});
