import { selectPoints } from '@/state/selectors/profile-selectors';

import { launchApp } from './launch-app';
import { createTestDevice } from './test-device';

test('the clock follows the fake timers, even if they are installed again', () => {
  const device = createTestDevice({ time: '2027-01-09T15:00Z' });
  const readTime = () => device.getCurrentTime().toFormat('HH:mm:ss');

  jest.useFakeTimers();
  jest.advanceTimersByTime(5000);
  expect(readTime()).toBe('15:00:05');

  jest.useFakeTimers();
  jest.advanceTimersByTime(1000);
  expect(readTime()).toBe('15:00:06');
});

test('the state layer starts on the test services under a platform preset', async () => {
  const app = await launchApp({ completionCount: 2 });

  expect(app.selectState(selectPoints)).toBe(20);
});
