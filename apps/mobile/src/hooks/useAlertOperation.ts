import { useToast } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/application/AppContext';
import { useAppContext } from './useAppContext';

/** Returns `runAlertOperation`, which starts a notifier request and shows an error when it rejects. */
export function useAlertOperation() {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  return function runAlertOperation(operation: (context: AppContext) => Promise<void>): void {
    operation(context).catch((error: unknown) => {
      context.services.logError(error);
      showToast({ message: t('alerts.requestFailed'), isError: true });
    });
  };
}
