import { useToast as useToastManager } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../controls/Button';
import { InverseCard } from '../display/Card';
import { FadeIn } from '../display/FadeIn';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

type ToastOptions = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Returns the function that shows and announces a toast, replacing the previous one. */
export function useToast(): (options: ToastOptions) => void {
  const { toast } = useToastManager();
  return useCallback(
    ({ message, isError = false, action }) => {
      AccessibilityInfo.announceForAccessibility(message);
      toast.hide('all');
      toast.show({
        duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
        component: (props) => (
          <FadeIn offsetY={-16} className="absolute inset-x-0 top-0">
            <InverseCard className="min-h-14 flex-row items-center gap-2.5 py-1.5 pr-1.5 pl-4">
              <Icon
                icon={isError ? CircleAlert : CircleCheck}
                color={isError ? 'danger' : 'accent-text'}
              />
              <Text variant="label" className="flex-1 py-1 pr-2.5" numberOfLines={4}>
                {message}
              </Text>
              {action && (
                <Button
                  label={action.label}
                  variant="translucent"
                  size="medium"
                  onPress={() => {
                    props.hide(props.id);
                    action.onPress();
                  }}
                />
              )}
            </InverseCard>
          </FadeIn>
        ),
      });
    },
    [toast],
  );
}
