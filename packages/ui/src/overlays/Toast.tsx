import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../controls/Button';
import { InverseCard } from '../display/Card';
import { FadeIn } from '../display/FadeIn';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useIsModalOpen } from './modalCount';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 72;

type ToastOptions = {
  message: string;
  /** Replaces the check mark of a toast that is not an error. */
  icon?: LucideIcon;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const ShowToastContext = createContext<((options: ToastOptions) => void) | null>(null);

type ToastProps = { options: ToastOptions; onHide: () => void };

function Toast({ options, onHide }: ToastProps) {
  const { message, icon = CircleCheck, isError = false, action } = options;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { top, bottom } = useSafeAreaInsets();
  // At the bottom, the toast would cover the fields of an open sheet.
  const position = useIsModalOpen()
    ? { top }
    : { bottom: Math.max(keyboardHeight, bottom) + BOTTOM_OFFSET };
  return (
    <FadeIn
      offsetY={16}
      className="absolute inset-x-5"
      style={{ ...position, pointerEvents: action ? 'auto' : 'none' }}
    >
      <InverseCard className="min-h-14 flex-row items-center gap-2.5 border-white/25 py-1.5 pr-1.5 pl-4">
        <Icon icon={isError ? CircleAlert : icon} color={isError ? 'danger' : 'accent-text'} />
        <Text variant="label" className="flex-1 py-1 pr-2.5" numberOfLines={4}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="translucent"
            size="medium"
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
      </InverseCard>
    </FadeIn>
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!options) return;
    AccessibilityInfo.announceForAccessibility(options.message);
    const timeoutId = setTimeout(
      () => setOptions(null),
      options.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [options]);

  return (
    <ShowToastContext value={setOptions}>
      {children}
      {options && <Toast key={options.message} options={options} onHide={() => setOptions(null)} />}
    </ShowToastContext>
  );
}

/** Returns the function that shows and announces a toast, replacing the previous one. */
export function useToast(): (options: ToastOptions) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast was called outside ThemeProvider');
  return showToast;
}
