import { IconButton, MenuSheet, type MenuItem } from '@trisplit/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addPendingSet } from '@/application/session/setOperations';
import {
  addExerciseForToday,
  removeExerciseForToday,
} from '@/application/session/todayOnlyOperations';
import { ExerciseNoteSheet } from '@/components/notes/ExerciseNoteSheet';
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
import { WarmupSheet } from './warmup/WarmupSheet';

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
  const [openSheet, setOpenSheet] = useState<'menu' | 'warmup' | 'note' | null>(null);
  const closeSheet = () => setOpenSheet(null);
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
    const { id, exercise, slotId, weightKg, workingSets } = activeExercise;
    const items: MenuItem[] = [
      {
        icon: Plus,
        title: t('session.addSet'),
        caption: t('session.addSetCaption', { exercise: exercise.name }),
        onPress: () => runOperation(addPendingSet, id),
      },
    ];
    if (exercise.loadType === 'external' && weightKg > 0) {
      items.push({
        icon: Flame,
        title: t('guidance.warmup.title'),
        caption: exercise.name,
        onPress: () => setOpenSheet('warmup'),
      });
    }
    if (exercise.note === '') {
      items.push({
        icon: StickyNote,
        title: t('notes.add'),
        caption: exercise.name,
        onPress: () => setOpenSheet('note'),
      });
    }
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
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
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
        onClose={closeSheet}
      />
      {expandedExercise && (
        <>
          <WarmupSheet
            activeExercise={expandedExercise}
            isOpen={openSheet === 'warmup'}
            onClose={closeSheet}
          />
          <ExerciseNoteSheet
            exercise={expandedExercise.exercise}
            isOpen={openSheet === 'note'}
            onClose={closeSheet}
          />
        </>
      )}
      <SwapSheet target={swapTarget} onClose={() => setSwapTarget(null)} />
    </>
  );
}
