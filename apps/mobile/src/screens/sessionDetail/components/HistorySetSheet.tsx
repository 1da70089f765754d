import { Sheet, useDialog } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import {
  addHistorySet,
  correctHistorySet,
  removeHistorySet,
} from '@/application/history/setCorrections';
import { SetForm } from '@/components/fields/SetForm';
import { isOnlySet } from '@/domain/finishedSession';
import type { Exercise, SessionDetail, SetEntry, SetValues } from '@/domain/model';
import { getIncrementKg } from '@/domain/weight';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { formatExerciseName } from '@/i18n/formatText';
import { formatSetName } from '../formatSetName';
import type { SetDraft } from '../setDraft';

type HistorySetSheetProps = {
  session: SessionDetail;
  /** Null closes the sheet. */
  draft: SetDraft | null;
  onRemoveOnlySet: () => void;
  onClose: () => void;
};

export function HistorySetSheet({
  session,
  draft,
  onRemoveOnlySet,
  onClose,
}: HistorySetSheetProps) {
  const { t } = useTranslation();
  const { formatSets } = useFormatter();
  const settings = useAppState((state) => state.settings);
  const runOperation = useOperation();
  const showDialog = useDialog();

  function saveSet({ exercise, entry, setIndex }: SetDraft, values: SetValues) {
    const isSaved = entry
      ? runOperation(correctHistorySet, entry, values)
      : runOperation(addHistorySet, session.id, exercise.id, { ...values, setIndex });
    if (isSaved) onClose();
  }

  function confirmRemoval(exercise: Exercise, entry: SetEntry) {
    showDialog({
      title: t('journal.set.removeTitle'),
      message: t('journal.set.removeMessage', {
        set: formatSetName(entry),
        exercise: exercise.name,
        values: formatSets([entry], exercise.loadType),
      }),
      actions: [
        {
          label: t('common.remove'),
          variant: 'danger',
          onPress: () => runOperation(removeHistorySet, entry),
        },
        { label: t('common.cancel') },
      ],
    });
  }

  function getRemoveAction({ exercise, entry }: SetDraft) {
    if (!entry) return undefined;
    return {
      label: t('journal.set.remove'),
      onPress() {
        onClose();
        if (isOnlySet(session, entry)) onRemoveOnlySet();
        else confirmRemoval(exercise, entry);
      },
    };
  }

  return (
    <Sheet
      isOpen={draft !== null}
      title={draft ? formatSetName(draft) : ''}
      caption={draft ? formatExerciseName(draft.exercise) : undefined}
      onClose={onClose}
    >
      {draft && (
        <SetForm
          exercise={draft.exercise}
          initialValues={draft}
          incrementKg={getIncrementKg(draft, settings)}
          removeAction={getRemoveAction(draft)}
          onSave={(values) => saveSet(draft, values)}
        />
      )}
    </Sheet>
  );
}
