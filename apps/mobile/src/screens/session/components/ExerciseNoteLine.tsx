import { Icon, Pressable, Text } from '@trisplit/ui';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseNoteSheet } from '@/components/notes/ExerciseNoteSheet';
import type { Exercise } from '@/domain/model';

type ExerciseNoteLineProps = { exercise: Exercise };

export function ExerciseNoteLine({ exercise }: ExerciseNoteLineProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { note } = exercise;
  return (
    <>
      {note !== '' && (
        <Pressable
          aria-label={t('notes.edit', { note })}
          className="min-h-11 flex-row items-center gap-2 rounded-thumbnail border border-separator px-3 py-2"
          onPress={() => setIsSheetOpen(true)}
        >
          <Icon icon={StickyNote} size={16} color="muted" />
          <Text variant="caption" className="flex-1" numberOfLines={2}>
            {note}
          </Text>
        </Pressable>
      )}
      <ExerciseNoteSheet
        exercise={exercise}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
