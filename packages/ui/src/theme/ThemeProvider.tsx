import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import { useMemo, type PropsWithChildren } from 'react';
import { DialogHost, DialogProvider } from '../overlays/Dialog';
import { ModalBackground, ModalCountProvider } from '../overlays/modalCount';
import { ToastProvider } from '../overlays/Toast';
import { LabelsContext } from './labels';

const HEROUI_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  toast: false,
};

type ThemeProviderProps = PropsWithChildren<{ closeLabel: string }>;

/** Hosts sheets, dialogs and toasts. Their content sees only the contexts above this provider. */
export function ThemeProvider({ closeLabel, children }: ThemeProviderProps) {
  const labels = useMemo(() => ({ close: closeLabel }), [closeLabel]);
  return (
    <LabelsContext value={labels}>
      <ModalCountProvider>
        <ToastProvider>
          <DialogProvider>
            <HeroUINativeProvider config={HEROUI_CONFIG}>
              <ModalBackground>{children}</ModalBackground>
              <DialogHost />
            </HeroUINativeProvider>
          </DialogProvider>
        </ToastProvider>
      </ModalCountProvider>
    </LabelsContext>
  );
}
