import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import type { PressHandler } from './touchable';

type ConfirmDialogProps = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  onConfirm: PressHandler;
  /** Called on cancel, and also before onConfirm. */
  onClose(): void;
};

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function confirmAction(): unknown {
    onClose();
    return onConfirm();
  }

  return (
    <Dialog title={title} text={text} onDismiss={onClose}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmAction}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
