import { IconButton, MenuSheet, type MenuItem } from '@trisplit/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addPendingSet } from '@/application/session/setOperations';
import {
  addExerciseForToday,
  removeExerciseForToday,
} from '@/application/session/todayOnlyOperations';
import { SwapSheet } from '@/components/swap/SwapSheet';
import type { SwapTarget } from '@/components/swap/SwapTarget';
import { readProgramSlots } from '@/data/programSlots';
import { isDetached } from '@/domain/activeExercise';
import { listUnavailableAdditionIds } from '@/domain/exerciseAvailability';
import type { ActiveExercise, ActiveSession } from '@/domain/model';
import { hasPendingSets } from '@/domain/setChips';
import { useAppContext } from '@/hooks/useAppContext';
import { useExercisePicker } from '@/hooks/useExercisePicker';
import { useOperation } from '@/hooks/useOperation';

type SessionMenuProps = {
  session: ActiveSession;
  expandedExercise: ActiveExercise | undefined;
  onDiscard: () => void;
};

export function SessionMenu({ session, expandedExercise, onDiscard }: SessionMenuProps) {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const runOperation = useOperation();
  const pickExercise = useExercisePicker();
  const [isOpen, setIsOpen] = useState(false);
  const [swapTarget, setSwapTarget] = useState<SwapTarget | null>(null);
  const { day } = session;

  function pickAdditionalExercise() {
    pickExercise({
      title: t('session.addExercise'),
      day,
      disabledIds: listUnavailableAdditionIds(readProgramSlots(database, day), session.exercises),
      onSelect: (exerciseId) => runOperation(addExerciseForToday, exerciseId),
    });
  }

  function buildExerciseItems(activeExercise: ActiveExercise): MenuItem[] {
    const { id, exercise, slotId, workingSets } = activeExercise;
    const items: MenuItem[] = [
      {
        icon: Plus,
        title: t('session.addSet'),
        caption: t('session.addSetCaption', { exercise: exercise.name }),
        onPress: () => runOperation(addPendingSet, id),
      },
    ];
    if (!isDetached(activeExercise)) {
      items.push({
        icon: ArrowLeftRight,
        title: t('session.swapExercise'),
        caption: exercise.name,
        onPress: () =>
          setSwapTarget({ day, exercise, slotId, sessionExerciseId: id, initialScope: 'today' }),
      });
    }
    if (slotId === null && hasPendingSets(activeExercise)) {
      items.push({
        icon: ListMinus,
        title: t(workingSets.length > 0 ? 'session.removePendingSets' : 'session.removeExercise'),
        caption: exercise.name,
        onPress: () => runOperation(removeExerciseForToday, id),
      });
    }
    return items;
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="surface"
        aria-label={t('session.options')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t('session.options')}
        items={[
          ...(expandedExercise ? buildExerciseItems(expandedExercise) : []),
          {
            icon: ListPlus,
            title: t('session.addExercise'),
            caption: t('session.todayOnly'),
            onPress: pickAdditionalExercise,
          },
          {
            icon: Trash,
            title: t('session.discard.button'),
            isDestructive: true,
            onPress: onDiscard,
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
      <SwapSheet target={swapTarget} onClose={() => setSwapTarget(null)} />
    </>
  );
}
