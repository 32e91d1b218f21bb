import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { DateTime, FixedOffsetZone, type Zone } from 'luxon';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '@/domain/services/time-picker';

import { readDeviceTimeZone } from './time-zone';

// The native pickers exchange instants. No zone changes its offset on this date, so every time of
// day maps to exactly one instant.
const REFERENCE_DATE = '2025-01-15';

function convertToInstant(timeOfDay: string, zone: Zone): Date {
  return DateTime.fromISO(`${REFERENCE_DATE}T${timeOfDay}`, { zone }).toJSDate();
}

function convertToTimeOfDay(instant: Date, zone: Zone): string {
  const { hour, minute } = DateTime.fromJSDate(instant, { zone });
  // toFormat would use the locale's digits.
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

function InlineTimePicker({ timeOfDay, accentColor, onChange }: TimePickerProps): ReactElement {
  const zone = FixedOffsetZone.utcInstance;
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={zone.name}
      value={convertToInstant(timeOfDay, zone)}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onChange(convertToTimeOfDay(instant, zone))}
    />
  );
}

function DialogTimePicker({
  timeOfDay,
  is24HourClock,
  onChange,
  onClose,
}: TimePickerProps): ReactElement {
  // The Android dialog ignores timeZoneName and uses the operating system's zone. It would
  // paint accentColor behind text of its own colour, so that prop is omitted.
  return (
    <DateTimePicker
      mode="time"
      presentation="dialog"
      value={convertToInstant(timeOfDay, readDeviceTimeZone())}
      is24Hour={is24HourClock}
      onValueChange={(_event, instant) => {
        onChange(convertToTimeOfDay(instant, readDeviceTimeZone()));
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <InlineTimePicker {...props} /> : <DialogTimePicker {...props} />;
}
