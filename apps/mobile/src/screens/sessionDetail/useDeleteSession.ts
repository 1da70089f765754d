import { useDialog, useToast } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { deleteFinishedSession } from '@/application/history/sessionCorrections';
import type { Session } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';

/** Returns the actions that delete `session` after a confirmation that names it. */
export function useDeleteSession(session: Session, onDeleted: () => void) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const runOperation = useOperation();
  const showDialog = useDialog();
  const showToast = useToast();

  function deleteSession() {
    if (!runOperation(deleteFinishedSession, session.id)) return;
    showToast({ message: t('journal.delete.done') });
    onDeleted();
  }

  function confirmDeletion(message: string) {
    showDialog({
      title: t('journal.delete.title', {
        day: t(`training.day.${session.day}`),
        date: formatDate(session.localDate, 'withYear'),
      }),
      message,
      actions: [
        { label: t('journal.delete.button'), variant: 'danger', onPress: deleteSession },
        { label: t('common.cancel') },
      ],
    });
  }

  return {
    requestDeletion: () =>
      confirmDeletion(t('journal.delete.message', { count: session.workingSetCount })),
    requestOnlySetRemoval: () => confirmDeletion(t('journal.delete.onlySetMessage')),
  };
}
