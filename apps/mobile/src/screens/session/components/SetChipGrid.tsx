import { useIsNarrowScreen } from '@trisplit/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { logSetEntry } from '@/application/session/setOperations';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/doubleTap';
import type { ActiveExercise, SetEntry, SetValues } from '@/domain/model';
import { buildSetChips, type SetChip } from '@/domain/setChips';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { SetChipButton } from './SetChipButton';
import { SetSheet } from './SetSheet';

/** The chip counts that need fewer rows in four columns than in three. */
const FOUR_COLUMN_CHIP_COUNTS = [4, 7, 8, 10, 11, 12];

type SetChipGridProps = { activeExercise: ActiveExercise };

export function SetChipGrid({ activeExercise }: SetChipGridProps) {
  const { services } = useAppContext();
  const runOperation = useOperation();
  const [editedChip, setEditedChip] = useState<SetChip | null>(null);
  const chips = buildSetChips(activeExercise);
  const nextChip = chips.find((chip) => !chip.entry);
  const hasFourColumns = !useIsNarrowScreen() && FOUR_COLUMN_CHIP_COUNTS.includes(chips.length);

  function wasJustLogged({ completedAt }: SetEntry): boolean {
    const ageMs = services.getCurrentTime().getTime() - (completedAt?.getTime() ?? 0);
    return Math.abs(ageMs) < DOUBLE_TAP_INTERVAL_MS;
  }

  function logSet(setIndex: number, values?: SetValues): boolean {
    const isLogged = runOperation(logSetEntry, activeExercise.id, setIndex, values);
    if (isLogged) services.haptics.playImpact();
    return isLogged;
  }

  function handlePress(chip: SetChip) {
    if (!chip.entry) logSet(chip.setIndex);
    else if (!wasJustLogged(chip.entry)) setEditedChip(chip);
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {chips.map((chip) => (
        <View
          key={chip.setIndex}
          className={twJoin('p-1', hasFourColumns ? 'w-[24.99%]' : 'w-[33.33%]')}
        >
          <SetChipButton
            chip={chip}
            loadType={activeExercise.exercise.loadType}
            isRecord={activeExercise.records.some(
              ({ setEntryId }) => setEntryId === chip.entry?.id,
            )}
            isNext={chip === nextChip}
            onPress={() => handlePress(chip)}
            onLongPress={() => setEditedChip(chip)}
          />
        </View>
      ))}
      <SetSheet
        activeExercise={activeExercise}
        chip={editedChip}
        onLog={logSet}
        onClose={() => setEditedChip(null)}
      />
    </View>
  );
}
