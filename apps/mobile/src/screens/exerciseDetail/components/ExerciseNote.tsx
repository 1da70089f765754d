import { useState } from 'react';
import { ExerciseNoteSheet } from '@/components/notes/ExerciseNoteSheet';
import { NoteCard } from '@/components/notes/NoteCard';
import type { Exercise } from '@/domain/model';

type ExerciseNoteProps = { exercise: Exercise };

export function ExerciseNote({ exercise }: ExerciseNoteProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NoteCard note={exercise.note} onPress={() => setIsSheetOpen(true)} />
      <ExerciseNoteSheet
        exercise={exercise}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
