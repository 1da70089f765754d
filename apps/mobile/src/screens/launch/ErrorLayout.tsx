import { Button, EmptyState, Screen, ScreenContent, Text } from '@trisplit/ui';
import type { LucideIcon } from 'lucide-react-native';

type ErrorLayoutProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Technical text that the user can copy into a report. */
  details?: string;
  action?: { label: string; onPress: () => void };
};

export function ErrorLayout({ details, action, ...props }: ErrorLayoutProps) {
  return (
    <Screen>
      <ScreenContent hasBottomInset className="justify-center">
        <EmptyState {...props}>
          {action && <Button className="self-stretch" {...action} />}
          <Text
            selectable
            variant="caption"
            color="muted"
            className="text-center"
            numberOfLines={4}
          >
            {details}
          </Text>
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
