import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ErrorLayout } from './ErrorLayout';

type CrashScreenProps = { error: Error; onRestart: () => void };

export function CrashScreen({ error, onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  return (
    <ErrorLayout
      icon={TriangleAlert}
      title={t('launch.crashTitle')}
      message={t('launch.crashMessage')}
      details={String(error)}
      action={{ label: t('launch.restart'), onPress: onRestart }}
    />
  );
}
