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

/** Resolves to null if operation rejects. operation must not resolve to null itself. */
export function logFailure<Result>(
  app: AppContext,
  operation: Promise<Result>,
): Promise<Result | null> {
  return operation.catch((error: unknown) => {
    app.services.device.logError(error);
    return null;
  });
}

/** As logFailure, and also shows failureText. */
export async function reportFailure<Result>(
  app: AppContext,
  failureText: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  const result = await logFailure(app, operation);
  if (result === null) showMessage(app, failureText);
  return result;
}
