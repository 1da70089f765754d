import { Dialog } from 'heroui-native/dialog';
import { createContext, use, useState, type PropsWithChildren } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button, type ButtonVariant } from '../controls/Button';
import { FadeIn } from '../display/FadeIn';
import { Text } from '../display/Text';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useModalRegistration } from './modalCount';

const MAX_HEIGHT_FRACTION = 0.75;

/** A button that closes the dialog and then calls `onPress`. The default variant is `secondary`. */
export type DialogAction = { label: string; variant?: ButtonVariant; onPress?: () => void };

type DialogOptions = { title: string; message: string; actions: DialogAction[] };

const DialogOptionsContext = createContext<DialogOptions | null>(null);
const SetDialogOptionsContext = createContext<((options: DialogOptions | null) => void) | null>(
  null,
);

export function DialogProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<DialogOptions | null>(null);
  return (
    <SetDialogOptionsContext value={setOptions}>
      <DialogOptionsContext value={options}>{children}</DialogOptionsContext>
    </SetDialogOptionsContext>
  );
}

/** Returns the function that opens a dialog above any open sheet. */
export function useDialog(): (options: DialogOptions) => void {
  const setOptions = use(SetDialogOptionsContext);
  return function showDialog(options) {
    Keyboard.dismiss();
    setOptions?.(options);
  };
}

export function DialogHost() {
  const options = use(DialogOptionsContext);
  const setOptions = use(SetDialogOptionsContext);
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  const [hasClosed, setHasClosed] = useState(false);
  useModalRegistration(options !== null);
  if (!options) return hasClosed && <DoubleTapGuard />;

  function closeDialog() {
    setHasClosed(true);
    setOptions?.(null);
  }

  return (
    <Dialog isOpen animation="disable-all" onOpenChange={closeDialog}>
      <Dialog.Portal disableFullWindowOverlay>
        <FadeIn className="absolute inset-0">
          <Dialog.Overlay aria-hidden tabIndex={-1} />
        </FadeIn>
        <FadeIn offsetY={12}>
          <Dialog.Content
            aria-label={options.title}
            isSwipeable={false}
            className="border border-border"
            onAccessibilityEscape={closeDialog}
          >
            <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
              <Text role="heading" variant="cardTitle">
                {options.title}
              </Text>
              <Text color="muted" className="pt-1.5 pb-5">
                {options.message}
              </Text>
              <View className="gap-2">
                {options.actions.map(({ label, variant = 'secondary', onPress }) => (
                  <Button
                    key={label}
                    label={label}
                    variant={variant}
                    className="px-3"
                    onPress={() => {
                      closeDialog();
                      onPress?.();
                    }}
                  />
                ))}
              </View>
            </ScrollView>
          </Dialog.Content>
        </FadeIn>
        <DoubleTapGuard />
      </Dialog.Portal>
    </Dialog>
  );
}
