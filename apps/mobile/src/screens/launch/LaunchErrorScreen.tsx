import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { NewerDatabaseError } from '@/data/migrateDatabase';
import { ErrorLayout } from './ErrorLayout';

type LaunchErrorScreenProps = { error: unknown; onRetry: () => void };

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps) {
  const { t } = useTranslation();
  if (error instanceof NewerDatabaseError) {
    return (
      <ErrorLayout
        icon={CircleArrowUp}
        title={t('launch.newerTitle')}
        message={t('launch.newerMessage')}
      />
    );
  }
  return (
    <ErrorLayout
      icon={TriangleAlert}
      title={t('launch.failedTitle')}
      message={t('launch.failedMessage')}
      details={String(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
