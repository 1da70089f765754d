import { useTranslation } from 'react-i18next';
import { saveExerciseNote } from '@/application/exercises/saveExerciseNote';
import type { Exercise } from '@/domain/model';
import { useOperation } from '@/hooks/useOperation';
import { NoteSheet } from './NoteSheet';

type ExerciseNoteSheetProps = { exercise: Exercise; isOpen: boolean; onClose: () => void };

export function ExerciseNoteSheet({ exercise, ...props }: ExerciseNoteSheetProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  return (
    <NoteSheet
      title={exercise.name}
      caption={t('notes.exercise.caption')}
      placeholder={t('notes.exercise.placeholder')}
      note={exercise.note}
      onSave={(note) => runOperation(saveExerciseNote, exercise.id, note)}
      {...props}
    />
  );
}
