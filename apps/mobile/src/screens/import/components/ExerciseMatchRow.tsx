import { Icon, ListRow, useDialog } from '@trisplit/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { readExercise } from '@/data/exercises';
import type { ExerciseMatch } from '@/domain/csv/planImport';
import { DAYS, type Exercise } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useExercisePicker } from '@/hooks/useExercisePicker';

type ExerciseMatchRowProps = {
  match: ExerciseMatch;
  onChoose: (exercise: Exercise | null) => void;
};

export function ExerciseMatchRow({ match, onChoose }: ExerciseMatchRowProps) {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const pickExercise = useExercisePicker();
  const showDialog = useDialog();
  const { csvExercise, exercise, setCount, isNameTaken } = match;
  const outcome = exercise
    ? t('csv.exercises.importedAs', { name: exercise.name })
    : t('csv.exercises.newExercise');
  const setCountText = t('training.setCount', { count: setCount });

  function openPicker() {
    pickExercise({
      title: csvExercise.name,
      day: DAYS.find((day) => day === csvExercise.category),
      onSelect: (exerciseId) => onChoose(readExercise(database, exerciseId)),
    });
  }

  function showOptions() {
    showDialog({
      title: csvExercise.name,
      message: outcome,
      actions: [
        { label: t('csv.exercises.chooseAnother'), variant: 'primary', onPress: openPicker },
        { label: t('csv.exercises.keepAsNew'), onPress: () => onChoose(null) },
        { label: t('common.cancel'), variant: 'ghost' },
      ],
    });
  }

  return (
    <ListRow
      leading={
        <Icon
          icon={exercise ? CircleCheck : CirclePlus}
          color={exercise ? 'accent-text' : 'muted'}
        />
      }
      title={csvExercise.name}
      caption={exercise?.name === csvExercise.name ? setCountText : `${setCountText} · ${outcome}`}
      onPress={exercise && !isNameTaken ? showOptions : openPicker}
    />
  );
}
