import { Button, IconButton, useToast } from '@trisplit/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwapSheet } from '@/components/swap/SwapSheet';
import type { SwapTarget } from '@/components/swap/SwapTarget';
import type { Exercise } from '@/domain/model';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ExercisePlan } from '../exerciseSubject';

type SwapButtonProps = {
  exercise: Exercise;
  plan: ExercisePlan;
  /** Offers a today-only swap, and returns to the session after a swap. */
  isFromSession: boolean;
  isCompact: boolean;
};

export function SwapButton({ exercise, plan, isFromSession, isCompact }: SwapButtonProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const [target, setTarget] = useState<SwapTarget | null>(null);
  const { day, slot, activeExercise } = plan;
  const label = t('exerciseDetail.swap.button');

  function openSheet() {
    setTarget({
      day,
      exercise,
      slotId: slot ? slot.id : activeExercise.slotId,
      sessionExerciseId: isFromSession && activeExercise ? activeExercise.id : null,
      initialScope: slot ? 'program' : 'today',
    });
  }

  function handleSwapped() {
    if (isFromSession) navigation.goBack();
    else showToast({ message: t('exerciseDetail.swap.done', { exercise: exercise.name }) });
  }

  return (
    <>
      {isCompact ? (
        <IconButton
          icon={ArrowLeftRight}
          aria-label={label}
          variant="surface"
          onPress={openSheet}
        />
      ) : (
        <Button
          icon={ArrowLeftRight}
          label={label}
          variant="surface"
          size="medium"
          onPress={openSheet}
        />
      )}
      <SwapSheet target={target} onClose={() => setTarget(null)} onSwapped={handleSwapped} />
    </>
  );
}
