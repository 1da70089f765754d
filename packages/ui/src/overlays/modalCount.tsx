import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const ModalCountContext = createContext(0);
const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the open sheets and dialogs. */
export function ModalCountProvider({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <ModalCountContext value={modalCount}>{children}</ModalCountContext>
    </SetModalCountContext>
  );
}

export function useModalRegistration(isOpen: boolean): void {
  const setModalCount = use(SetModalCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isOpen, setModalCount]);
}

/** Returns whether a sheet or a dialog covers the screen. */
export function useIsModalOpen(): boolean {
  return use(ModalCountContext) > 0;
}

/** Hides `children` from screen readers while a modal is open; Android ignores `aria-modal`. */
export function ModalBackground({ children }: PropsWithChildren) {
  return (
    <View collapsable={false} aria-hidden={useIsModalOpen()} className="flex-1">
      {children}
    </View>
  );
}
