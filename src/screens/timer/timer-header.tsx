import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { flex } from '@/components/box';
import { IconButton } from '@/components/icon-button';
import { SwitchIndicator } from '@/components/switch-indicator';
import { Touchable } from '@/components/touchable';
import { setNotificationEnabled } from '@/state/actions/notification-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectPreferences } from '@/state/selectors/profile-selectors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { goBack } from '../shared/navigation';
import { HeaderRow } from '../shared/screen-header';

const ALERT_LABEL = 'Notify me at the end';
const EXACT_ALARM_HINT = 'May ask to allow alarms';

function AlertSwitch(): ReactElement {
  const app = useApp();
  const isOn = useAppState((state) => selectPreferences(state).timerAlertEnabled);
  const hint = Platform.OS === 'android' && !isOn ? EXACT_ALARM_HINT : undefined;
  return (
    <Touchable
      role="switch"
      aria-label={ALERT_LABEL}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => setNotificationEnabled(app, 'timer', !isOn)}
      style={[flex.row, styles.switch]}
    >
      <View style={flex.shrink}>
        <AppText variant="labelSmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {ALERT_LABEL}
        </AppText>
        {hint && (
          <AppText
            variant="tab"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {hint}
          </AppText>
        )}
      </View>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

export function TimerHeader({ hasEnded }: { hasEnded: boolean }): ReactElement {
  return (
    <HeaderRow>
      <IconButton icon="expand" accessibilityLabel="Close" onPress={goBack} />
      {!hasEnded && <AlertSwitch />}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  switch: {
    flexShrink: 1,
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginStart: 'auto',
    paddingStart: SPACING.sm,
    borderRadius: RADII.icon,
  },
});
