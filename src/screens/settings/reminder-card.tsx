import { useState, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { IconRow, SwitchRow } from '@/components/icon-row';
import { Tag } from '@/components/tag';
import { formatTimeOfDay } from '@/domain/time-labels';
import { setNotificationEnabled, setReminderTime } from '@/state/actions/notification-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectReminderTime } from '@/state/selectors/notification-selectors';
import { useAppTheme } from '@/theme/theme';

function ReminderTimeRow({ timeOfDay }: { timeOfDay: string }): ReactElement {
  const app = useApp();
  const { TimePicker } = app.services;
  const { colors } = useAppTheme();
  const is24HourClock = useAppState((state) => state.is24HourClock);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = formatTimeOfDay(timeOfDay, is24HourClock);
  return (
    <>
      <IconRow
        title="Time"
        aria-label={`Time, ${time}`}
        aria-expanded={isPickerOpen}
        icon="clock"
        tint="amber"
        trailing={<Tag label={time} />}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          timeOfDay={timeOfDay}
          is24HourClock={is24HourClock}
          accentColor={colors.primary}
          onChange={(newTime) => void setReminderTime(app, newTime)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function ReminderCard(): ReactElement {
  const app = useApp();
  const reminderTime = useAppState(selectReminderTime);
  return (
    <Card>
      <SwitchRow
        title="Daily reminder"
        icon="bell"
        tint="amber"
        isOn={reminderTime !== null}
        onChange={(isOn) => setNotificationEnabled(app, 'reminder', isOn)}
      />
      {reminderTime !== null && <ReminderTimeRow timeOfDay={reminderTime} />}
    </Card>
  );
}
