import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSessionNote } from '@/application/history/sessionCorrections';
import type { Session } from '@/domain/model';
import { useOperation } from '@/hooks/useOperation';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

type SessionNoteProps = { session: Session };

/** The note of a finished session, with its editor. */
export function SessionNote({ session }: SessionNoteProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NoteCard note={session.note} onPress={() => setIsSheetOpen(true)} />
      <NoteSheet
        isOpen={isSheetOpen}
        title={t('notes.session.title')}
        placeholder={t('notes.session.placeholder')}
        note={session.note}
        onSave={(note) => runOperation(saveSessionNote, session.id, note)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
