import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { flex } from './box';

const DialogCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hides the screens from screen readers while a dialog is open. Paper does so only on iOS. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View aria-hidden={dialogCount > 0} collapsable={false} style={flex.fill}>
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

/** Counts the caller as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
  const setDialogCount = use(DialogCountContext);
  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
}
