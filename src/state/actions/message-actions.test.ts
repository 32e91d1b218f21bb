import { dismissMessage, showMessage } from './message-actions';
import { launchApp } from '../../../test/support/launch-app';

async function launchWithMessage() {
  const app = await launchApp();
  showMessage(app, 'First');
  return { app, messageId: app.getState().message!.id };
}

test('dismisses the visible message', async () => {
  const { app, messageId } = await launchWithMessage();

  dismissMessage(app, messageId);

  expect(app.getState().message).toBeNull();
});

test('dismissing a replaced message keeps the later one', async () => {
  const { app, messageId } = await launchWithMessage();
  showMessage(app, 'Second');

  dismissMessage(app, messageId);

  expect(app.getState().message?.text).toBe('Second');
});
