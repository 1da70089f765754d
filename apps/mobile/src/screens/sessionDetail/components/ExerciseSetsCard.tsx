import { Button, IconButton, ListCard, useIsNarrowScreen } from '@trisplit/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { listSetEntries } from '@/domain/finishedSession';
import type { SessionExerciseDetail, SetEntry, SetRecord } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { SetRow } from './SetRow';

type ExerciseSetsCardProps = {
  detail: SessionExerciseDetail;
  sessionRecords: SetRecord[];
  onEditSet: (entry: SetEntry) => void;
  onAddSet: () => void;
};

export function ExerciseSetsCard({
  detail,
  sessionRecords,
  onEditSet,
  onAddSet,
}: ExerciseSetsCardProps) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const navigation = useRootNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { exercise, workingSetCount, totalReps, volumeKg } = detail;
  const totals = [
    t('training.setCount', { count: workingSetCount }),
    volumeKg > 0 ? formatWeight(volumeKg) : t('training.repCount', { count: totalReps }),
  ];
  const openExercise = () =>
    navigation.navigate('ExerciseDetail', { source: 'catalog', id: exercise.id });
  const addButtonProps = {
    icon: Plus,
    'aria-label': t('journal.set.add', { exercise: exercise.name }),
    onPress: onAddSet,
  };

  return (
    <ListCard>
      <View className="flex-row items-center gap-2 pt-1">
        <View className="flex-1">
          <ExerciseRow
            exercise={exercise}
            caption={workingSetCount > 0 ? totals.join(' · ') : t('journal.set.warmupOnly')}
            trailing={null}
            onPress={exercise.deletedAt ? undefined : openExercise}
          />
        </View>
        {isNarrowScreen ? (
          <IconButton {...addButtonProps} />
        ) : (
          <Button
            label={t('journal.set.addLabel')}
            variant="secondary"
            size="medium"
            {...addButtonProps}
          />
        )}
      </View>
      {listSetEntries(detail).map((entry) => (
        <SetRow
          key={entry.id}
          exercise={exercise}
          entry={entry}
          records={sessionRecords.filter(({ setEntryId }) => setEntryId === entry.id)}
          onPress={() => onEditSet(entry)}
        />
      ))}
    </ListCard>
  );
}
