import { useToast } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/application/AppContext';
import { useAppContext } from './useAppContext';

/** Returns `runOperation`, which calls a synchronous operation and shows an error when it throws. */
export function useOperation() {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  /** Returns whether `operation` succeeded. */
  return function runOperation<Args extends unknown[]>(
    operation: (context: AppContext, ...args: Args) => void,
    ...args: Args
  ): boolean {
    try {
      operation(context, ...args);
      return true;
    } catch (error) {
      context.services.logError(error);
      showToast({ message: t('common.saveFailed'), isError: true });
      return false;
    }
  };
}
