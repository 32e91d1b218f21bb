import * as ExpoNotifications from 'expo-notifications';

import { addTapListener } from './notification-taps';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const listener = jest.fn();
const removeSubscription = jest.fn();

/** Like the native module, retains the response and then emits it. */
function emitTap(identifier: string) {
  const notification = { request: { identifier } };
  const response = { notification } as ExpoNotifications.NotificationResponse;
  library.getLastNotificationResponse.mockReturnValue(response);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

test.each(['reminder', 'timer'])('reports the %s tap that launched the app', (kind) => {
  emitTap(kind);

  addTapListener(listener);

  expect(listener.mock.calls).toEqual([[kind]]);
});

test('does not report the launch tap to a second listener', () => {
  emitTap('reminder');
  addTapListener(jest.fn());

  addTapListener(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('does not report an earlier foreground tap as a launch tap', () => {
  addTapListener(jest.fn());
  emitTap('timer');

  addTapListener(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports repeated taps that share an identifier', () => {
  addTapListener(listener);

  emitTap('reminder');
  emitTap('reminder');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a tap with an unknown identifier', () => {
  addTapListener(listener);

  emitTap('unknown');

  expect(listener).not.toHaveBeenCalled();
});

test('removes the library subscription on unsubscribe', () => {
  const unsubscribe = addTapListener(listener);

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
