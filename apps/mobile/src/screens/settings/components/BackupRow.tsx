import { ListRow } from '@trisplit/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useLastBackupDate } from '@/hooks/useLastBackupDate';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const lastBackupDate = useLastBackupDate();
  return (
    <ListRow
      icon={CloudUpload}
      title={t('backup.title')}
      value={lastBackupDate}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
