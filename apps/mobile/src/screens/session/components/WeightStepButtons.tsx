import { Button, IconButton } from '@trisplit/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { stepWeight } from '@/application/session/weightOperations';
import type { ActiveExercise } from '@/domain/model';
import { addWeight, getIncrementKg, getProgressSign } from '@/domain/weight';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useIsIncreaseSuggested } from '../useIsIncreaseSuggested';

/** Returns the props of a button that changes the weight by `sign` × the increment. */
function useWeightStep(activeExercise: ActiveExercise, sign: number) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const { formatExactWeight } = useFormatter();
  const runOperation = useOperation();
  const incrementKg = useAppState((state) => getIncrementKg(activeExercise, state.settings));
  const { id, weightKg, exercise } = activeExercise;

  const buttonProps = {
    icon: sign > 0 ? Plus : Minus,
    'aria-label': t(sign > 0 ? 'session.weight.increase' : 'session.weight.decrease', {
      exercise: exercise.name,
      increment: formatExactWeight(incrementKg),
    }),
    disabled: addWeight(weightKg, sign * incrementKg) === weightKg,
    onPress: () => runOperation(stepWeight, id, sign) && services.haptics.playImpact(),
  };
  return { buttonProps, incrementKg };
}

type ProgressButtonProps = { activeExercise: ActiveExercise; isCompact?: boolean };

/** The main weight button: one increment more weight, or less assistance. Accented when suggested. */
export function ProgressButton({ activeExercise, isCompact = false }: ProgressButtonProps) {
  const { t } = useTranslation();
  const isSuggested = useIsIncreaseSuggested(activeExercise);
  const { formatExactWeight, formatWeightChangeValue } = useFormatter();
  const sign = getProgressSign(activeExercise.exercise.loadType);
  const { buttonProps, incrementKg } = useWeightStep(activeExercise, sign);
  const contentProps = isCompact
    ? { icon: undefined, label: formatWeightChangeValue(sign * incrementKg), className: 'px-1.5' }
    : { label: formatExactWeight(incrementKg) };
  return (
    <Button
      accessibilityHint={isSuggested ? t('guidance.increase.title') : undefined}
      variant={isSuggested ? 'primary' : 'secondary'}
      size="medium"
      {...buttonProps}
      {...contentProps}
    />
  );
}

type RegressButtonProps = { activeExercise: ActiveExercise };

/** The opposite of `ProgressButton`. */
export function RegressButton({ activeExercise }: RegressButtonProps) {
  const { buttonProps } = useWeightStep(
    activeExercise,
    -getProgressSign(activeExercise.exercise.loadType),
  );
  return <IconButton {...buttonProps} />;
}
