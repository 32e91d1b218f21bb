import type { TimePickerProps } from '@/domain/services/time-picker';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

export function BrowserTimePicker({
  timeOfDay,
  accentColor,
  onChange,
}: TimePickerProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type="time"
      aria-label="Time of day"
      defaultValue={timeOfDay}
      onChange={({ target }) => {
        // The value is empty while one of the input's fields is incomplete.
        if (target.value !== '') onChange(target.value);
      }}
      style={{
        alignSelf: 'center',
        margin: 12,
        padding: '10px 16px',
        border: `2px solid ${accentColor}`,
        borderRadius: 12,
        background: 'transparent',
        font: '20px system-ui',
        colorScheme,
      }}
    />
  );
}
