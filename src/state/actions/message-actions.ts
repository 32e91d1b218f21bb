import type { AppContext } from '../app-context';
import type { Message } from '../app-state';

export function showMessage(
  app: AppContext,
  text: string,
  undoAction?: Message['undoAction'],
): void {
  app.store.setState({ message: { id: app.services.device.createId(), text, undoAction } });
}

/** Does nothing if a later message has replaced messageId. */
export function dismissMessage(app: AppContext, messageId: string): void {
  if (app.store.getState().message?.id === messageId) app.store.setState({ message: null });
}

/** Resolves to null, and shows failureText, if operation rejects. */
export async function reportFailure<Result>(
  app: AppContext,
  failureText: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch {
    showMessage(app, failureText);
    return null;
  }
}
