import { Button, Icon, List, SegmentedControl, Text } from '@trisplit/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readSwapOptions, type SwapAlternative } from '@/data/swapOptions';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { ExerciseRow } from '../exercise/ExerciseRow';
import { SWAP_SCOPES, type SwapScope, type SwapTarget } from './SwapTarget';

type SwapOptionsProps = {
  target: SwapTarget;
  onSelect: (scope: SwapScope, exerciseId: string) => void;
  onOpenPicker: (scope: SwapScope, unavailableIds: string[]) => void;
};

/** The content of `SwapSheet`. */
export function SwapOptions({ target, onSelect, onOpenPicker }: SwapOptionsProps) {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const { formatLoad } = useFormatter();
  const { slotId, sessionExerciseId } = target;
  const day = t(`training.day.${target.day}`);
  const [scope, setScope] = useState(target.initialScope);
  // Read once, so that the list does not change while the sheet closes after a swap.
  const [{ alternatives, unavailableIds }] = useState(() =>
    readSwapOptions(database, target.day, { exerciseId: target.exercise.id, slotId }),
  );

  function describeAlternative({ exercise, weightKg, isInSlot }: SwapAlternative) {
    if (unavailableIds.includes(exercise.id)) return t('exerciseDetail.swap.unavailable', { day });
    const parts: string[] = [];
    if (isInSlot) parts.push(t('exerciseDetail.swap.inProgram'));
    else if (exercise.equipment) parts.push(t(`training.equipment.${exercise.equipment}`));
    if (weightKg > 0) parts.push(formatLoad(weightKg, exercise.loadType));
    return parts.length > 0 ? parts.join(' · ') : undefined;
  }

  return (
    <View className="gap-2">
      {slotId !== null && sessionExerciseId !== null && (
        <SegmentedControl
          aria-label={t('exerciseDetail.swap.scopeLabel')}
          options={SWAP_SCOPES.map((value) => ({
            value,
            label: t(`exerciseDetail.swap.scope.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text aria-live="polite" variant="caption" color="muted">
        {t(`exerciseDetail.swap.scopeHint.${scope}`, { day })}
      </Text>
      <List>
        {alternatives.map((alternative) => (
          <ExerciseRow
            key={alternative.exercise.id}
            exercise={alternative.exercise}
            caption={describeAlternative(alternative)}
            disabled={unavailableIds.includes(alternative.exercise.id)}
            trailing={<Icon icon={ArrowLeftRight} size={18} color="muted" />}
            onPress={() => onSelect(scope, alternative.exercise.id)}
          />
        ))}
      </List>
      <Button
        icon={Search}
        label={t('exerciseDetail.swap.chooseOther')}
        variant="secondary"
        onPress={() => onOpenPicker(scope, unavailableIds)}
      />
    </View>
  );
}
