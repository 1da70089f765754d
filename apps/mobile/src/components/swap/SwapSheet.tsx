import { Sheet } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/application/AppContext';
import { swapExercise } from '@/application/program/swapExercise';
import { swapExerciseForToday } from '@/application/session/todayOnlyOperations';
import { useExercisePicker } from '@/hooks/useExercisePicker';
import { useOperation } from '@/hooks/useOperation';
import { SwapOptions } from './SwapOptions';
import type { SwapScope, SwapTarget } from './SwapTarget';

function swapInScope(
  context: AppContext,
  { slotId, sessionExerciseId }: SwapTarget,
  scope: SwapScope,
  exerciseId: string,
): void {
  if (scope === 'today' && sessionExerciseId)
    swapExerciseForToday(context, sessionExerciseId, exerciseId);
  else if (scope === 'program' && slotId) swapExercise(context, slotId, exerciseId);
  else throw new Error(`Cannot swap exercise: the target has no id for scope "${scope}"`);
}

type SwapSheetProps = {
  /** Null closes the sheet. */
  target: SwapTarget | null;
  onClose: () => void;
  onSwapped?: () => void;
};

export function SwapSheet({ target, onClose, onSwapped }: SwapSheetProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const pickExercise = useExercisePicker();
  const title = t('exerciseDetail.swap.title', { exercise: target?.exercise.name ?? '' });

  function applySwap(scope: SwapScope, exerciseId: string) {
    if (target && runOperation(swapInScope, target, scope, exerciseId)) onSwapped?.();
  }

  return (
    <Sheet isOpen={target !== null} title={title} onClose={onClose}>
      {target && (
        <SwapOptions
          target={target}
          onSelect={(scope, exerciseId) => {
            onClose();
            applySwap(scope, exerciseId);
          }}
          onOpenPicker={(scope, disabledIds) => {
            onClose();
            pickExercise({
              title,
              day: target.day,
              disabledIds,
              onSelect: (exerciseId) => applySwap(scope, exerciseId),
            });
          }}
        />
      )}
    </Sheet>
  );
}
