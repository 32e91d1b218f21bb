import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { DurationLike } from 'luxon';
import { DeviceEventEmitter, Platform } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/double-tap-detector';

import { advanceTimers, runExternalEvent } from './render-app';
import { getButton, getRadio, getSwitch, type Name } from './screen-queries';
import type { TestServices } from './test-services';

type HostElement = ReturnType<typeof getButton>;

/** FlashList's Jest setup gives every list this size, and every row a height of 100. */
const LIST_VIEWPORT = { width: 400, height: 900 };

async function pressElement(element: HostElement) {
  // Every simulated press has the same coordinates, so only time separates it from a double tap.
  await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);
  await userEvent.press(element);
  await advanceTimers(0);
}

export async function pressButton(name: Name) {
  await pressElement(getButton(name));
}

/** Each button is looked up after the previous press has rendered. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressButton(name);
}

export async function selectRadio(name: Name) {
  await pressElement(getRadio(name));
}

export async function toggleSwitch(name: Name) {
  await pressElement(getSwitch(name));
}

export async function openTab(name: 'Menu' | 'Packs' | 'History' | 'Settings') {
  await pressElement(
    Platform.OS === 'ios' ? getButton(`${name}, tab`) : screen.getByRole('tab', { name }),
  );
}

export async function enterText(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

/** Scrolls element, or its nearest scrolling ancestor. */
export async function scrollTo(element: HostElement, offset: { x: number } | { y: number }) {
  await fireEvent.scroll(element, {
    nativeEvent: { contentOffset: { x: 0, y: 0, ...offset }, layoutMeasurement: LIST_VIEWPORT },
  });
  await advanceTimers(0);
}

export async function openLink(url: string) {
  await runExternalEvent(() => router.navigate(url));
}

/** Android's back button, or the navigation that the iOS back swipe causes. */
export async function navigateBack() {
  await runExternalEvent(() => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else if (router.canDismiss()) router.back();
  });
}

/** No timeout fires while the app is in the background. */
export async function returnFromBackground(services: TestServices, duration: DurationLike = 0) {
  services.device.advanceTime(duration);
  await runExternalEvent(services.device.emitForeground);
}

export async function expireSubscription(services: TestServices) {
  await services.billing.expireSubscription();
  await returnFromBackground(services);
}
