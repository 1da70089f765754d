import { useDialog, type DialogAction } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import {
  discardSession,
  finishSession,
  type FinishTime,
} from '@/application/session/sessionLifecycle';
import { getLocalDate } from '@/domain/localDate';
import type { ActiveSession } from '@/domain/model';
import { calculateDurationSec, isFinishLate } from '@/domain/sessionTime';
import { countPlannedSets, findLastLoggedSet } from '@/domain/setChips';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatDuration } from '@/i18n/formatText';

/** Returns the Finish and Discard actions of `session`, with the confirmations that they need. */
export function useEndSession(session: ActiveSession) {
  const { t } = useTranslation();
  const { services, store } = useAppContext();
  const { formatRelativeDate, formatTime } = useFormatter();
  const navigation = useRootNavigation();
  const runOperation = useOperation();
  const showDialog = useDialog();

  const keepTrainingAction: DialogAction = { label: t('session.finish.keepTraining') };
  const discardAction: DialogAction = {
    label: t('session.discard.button'),
    variant: 'danger',
    onPress: () => runOperation(discardSession) && navigation.goBack(),
  };

  function saveSession(finishTime: FinishTime) {
    if (runOperation(finishSession, finishTime))
      navigation.replace('Summary', { sessionId: session.id });
  }

  function confirmFinishTime(lastSetAt: Date, now: Date) {
    const formatDurationUntil = (time: Date) =>
      formatDuration(calculateDurationSec(session.startedAt, time));
    showDialog({
      title: t('session.finish.lateTitle'),
      message: t('session.finish.lateMessage', {
        date: formatRelativeDate(getLocalDate(lastSetAt), getLocalDate(now)),
        time: formatTime(lastSetAt),
      }),
      actions: [
        {
          label: t('session.finish.atLastSet', { duration: formatDurationUntil(lastSetAt) }),
          variant: 'primary',
          onPress: () => saveSession('lastSet'),
        },
        {
          label: t('session.finish.now', { duration: formatDurationUntil(now) }),
          onPress: () => saveSession('now'),
        },
        { ...keepTrainingAction, variant: 'ghost' },
      ],
    });
  }

  function requestFinish() {
    // The screen stays pressable during its exit transition.
    if (!store.getState().activeSession) return;

    const now = services.getCurrentTime();
    const lastSetAt = findLastLoggedSet(session)?.completedAt;
    const pendingSetCount = countPlannedSets(session) - session.workingSetCount;
    if (!lastSetAt) {
      showDialog({
        title: t('session.finish.emptyTitle'),
        message: t('session.finish.emptyMessage'),
        actions: [discardAction, keepTrainingAction],
      });
    } else if (isFinishLate(lastSetAt, now)) {
      confirmFinishTime(lastSetAt, now);
    } else if (pendingSetCount > 0) {
      showDialog({
        title: t('session.finish.incompleteTitle', { count: pendingSetCount }),
        message: t('session.finish.incompleteMessage', { count: session.workingSetCount }),
        actions: [
          {
            label: t('session.finish.confirm'),
            variant: 'primary',
            onPress: () => saveSession('now'),
          },
          keepTrainingAction,
        ],
      });
    } else {
      saveSession('now');
    }
  }

  function requestDiscard() {
    showDialog({
      title: t('session.discard.title', { day: t(`training.day.${session.day}`) }),
      message: t('session.discard.message', { count: session.workingSetCount }),
      actions: [discardAction, keepTrainingAction],
    });
  }

  return { requestFinish, requestDiscard };
}
