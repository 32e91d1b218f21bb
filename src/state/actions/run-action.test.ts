import { setFavourite } from './activity-actions';
import { launchApp } from '../../../test/support/launch-app';

test('a successful retry removes the message of the failed save', async () => {
  const app = await launchApp();
  app.services.sqlite.failStatementAt(0);
  await setFavourite(app, 'core-amuse-01', true);
  expect(app.getState().message).not.toBeNull();

  await setFavourite(app, 'core-amuse-01', true);

  expect(app.getState().message).toBeNull();
});

test('a failed save logs its error', async () => {
  const app = await launchApp();
  jest.spyOn(app.services.device, 'logError');
  app.services.sqlite.failStatementAt(0);

  await setFavourite(app, 'core-amuse-01', true);

  expect(app.services.device.logError).toHaveBeenCalledWith(expect.any(Error));
});
