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
