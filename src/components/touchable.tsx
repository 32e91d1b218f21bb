import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/theme/theme';

import { createDoubleTapDetector, type DoubleTapDetector } from './double-tap-detector';

/** If it returns a promise, the control ignores presses until that settles. */
export type PressHandler = () => unknown;

const DetectorContext = createContext<DoubleTapDetector>(() => false);

/**
 * All controls share one detector, because the second tap of a double tap can land on a control
 * that the first tap revealed, such as Done in the position of "Do this".
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [detector] = useState(createDoubleTapDetector);
  return <DetectorContext value={detector}>{children}</DetectorContext>;
}

type TouchableProps = AccessibilityProps & {
  'aria-label': string;
  onPress: PressHandler;
  disabled?: boolean;
  hitSlop?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control. It shows the press, and treats a double tap as one tap. */
export function Touchable({ onPress, children, ...props }: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  const detectDoubleTap = use(DetectorContext);
  const isPending = useRef(false);

  function runPressHandler({ nativeEvent }: GestureResponderEvent): void {
    // A screen reader or a keyboard activates a control without coordinates.
    const tap = {
      x: nativeEvent.pageX ?? 0,
      y: nativeEvent.pageY ?? 0,
      timestamp: performance.now(),
    };
    if (isPending.current || detectDoubleTap(tap)) return;
    const result = onPress();
    isPending.current = true;
    void Promise.resolve(result).finally(() => {
      isPending.current = false;
    });
  }

  return (
    <TouchableRipple
      role="button"
      {...props}
      borderless
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={runPressHandler}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
