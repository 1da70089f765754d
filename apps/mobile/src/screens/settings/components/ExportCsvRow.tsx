import { ListRow, useToast } from '@trisplit/ui';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportHistory } from '@/application/csv/exportHistory';
import { useAppContext } from '@/hooks/useAppContext';

export function ExportCsvRow() {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function shareHistory() {
    if (isBusy) return;
    setIsBusy(true);
    try {
      const document = await exportHistory(context);
      if (document) await context.services.documentExchange.shareDocument(document);
      else showToast({ message: t('csv.export.empty'), isError: true });
    } catch (error) {
      context.services.logError(error);
      showToast({ message: t('csv.export.failed'), isError: true });
    }
    setIsBusy(false);
  }

  return (
    <ListRow
      icon={Share}
      title={t('csv.export.title')}
      value={isBusy ? t('csv.export.preparing') : undefined}
      aria-busy={isBusy}
      onPress={() => void shareHistory()}
    />
  );
}
