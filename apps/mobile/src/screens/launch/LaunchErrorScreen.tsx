import { Button, EmptyState, Screen, ScreenContent, Text } from '@trisplit/ui';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { NewerDatabaseError } from '@/data/migrateDatabase';

type LaunchErrorScreenProps = { error: unknown; onRetry: () => void };

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent hasBottomInset className="justify-center">
        {error instanceof NewerDatabaseError ? (
          <EmptyState
            icon={CircleArrowUp}
            title={t('launch.newerTitle')}
            message={t('launch.newerMessage')}
          />
        ) : (
          <EmptyState
            icon={TriangleAlert}
            title={t('launch.failedTitle')}
            message={t('launch.failedMessage')}
          >
            <Button label={t('common.tryAgain')} className="self-stretch" onPress={onRetry} />
            <Text
              selectable
              variant="caption"
              color="muted"
              className="text-center"
              numberOfLines={4}
            >
              {String(error)}
            </Text>
          </EmptyState>
        )}
      </ScreenContent>
    </Screen>
  );
}
