import { ListRow, type ListRowProps } from '@trisplit/ui';
import type { Exercise } from '@/domain/model';
import { formatExerciseName } from '@/i18n/formatText';
import { ExerciseThumbnail } from './ExerciseThumbnail';

type ExerciseRowProps = Omit<ListRowProps, 'title' | 'leading'> & {
  exercise: Exercise;
};

/** A list row with an exercise's thumbnail and name. */
export function ExerciseRow({ exercise, ...props }: ExerciseRowProps) {
  return (
    <ListRow
      title={formatExerciseName(exercise)}
      leading={<ExerciseThumbnail exercise={exercise} size={48} />}
      {...props}
    />
  );
}
