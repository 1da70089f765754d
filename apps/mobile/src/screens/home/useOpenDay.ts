import { useDialog, type DialogAction } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { replaceSession, startSession } from '@/application/session/sessionLifecycle';
import type { ActiveSession, Day } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Returns the function that starts or resumes `day`, asking first when another day is active. */
export function useOpenDay(day: Day): () => void {
  const { t } = useTranslation();
  const { store } = useAppContext();
  const navigation = useRootNavigation();
  const runOperation = useOperation();
  const showDialog = useDialog();

  const openSession = () => navigation.navigate('Session');

  function confirmReplacement(session: ActiveSession) {
    const names = { day: t(`training.day.${day}`), activeDay: t(`training.day.${session.day}`) };
    const hasSets = session.workingSetCount > 0;
    const finishAction: DialogAction = {
      label: t('home.conflict.finishAndStart', names),
      variant: 'primary',
      onPress: () => runOperation(replaceSession, day, 'finish') && openSession(),
    };
    showDialog({
      title: t('home.conflict.title', names),
      message: hasSets
        ? t('home.conflict.message', { count: session.workingSetCount })
        : t('home.conflict.emptyMessage', names),
      actions: [
        ...(hasSets ? [finishAction] : []),
        { label: t('home.action.resume', { day: names.activeDay }), onPress: openSession },
        {
          label: t('home.conflict.discardAndStart', names),
          variant: 'danger',
          onPress: () => runOperation(replaceSession, day, 'discard') && openSession(),
        },
        { label: t('common.cancel'), variant: 'ghost' },
      ],
    });
  }

  return function openDay() {
    const session = store.getState().activeSession;
    if (session && session.day !== day) confirmReplacement(session);
    else if (session || runOperation(startSession, day)) openSession();
  };
}
