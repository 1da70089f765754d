import { Button, Sheet, TextField, useDialog } from '@trisplit/ui';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters, NOTE_LENGTH_RANGE } from '@/domain/limits';
import { useFormatter } from '@/hooks/useFormatter';

type NoteFormProps = {
  initialNote: string;
  placeholder: string;
  onChange: (note: string) => void;
  onSave: (note: string) => void;
};

function NoteForm({ initialNote, placeholder, onChange, onSave }: NoteFormProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [text, setText] = useState(initialNote);
  const note = text.trim();
  const characterCount = countCharacters(note);
  const isTooLong = characterCount > NOTE_LENGTH_RANGE.max;
  const tooLongMessage = t('notes.tooLong', {
    max: formatNumber(NOTE_LENGTH_RANGE.max),
    characterCount: formatNumber(characterCount),
  });

  function changeText(newText: string) {
    setText(newText);
    onChange(newText.trim());
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t('notes.label')}
        placeholder={placeholder}
        value={text}
        errorMessage={isTooLong ? tooLongMessage : undefined}
        onChangeText={changeText}
      />
      <Button label={t('common.save')} disabled={isTooLong} onPress={() => onSave(note)} />
    </>
  );
}

type NoteSheetProps = {
  isOpen: boolean;
  title: string;
  caption?: string;
  note: string;
  placeholder: string;
  /** Returns whether the note was saved. */
  onSave: (note: string) => boolean;
  onClose: () => void;
};

/** Edits a note, and asks before closing with unsaved text. */
export function NoteSheet({ note, placeholder, onSave, onClose, ...props }: NoteSheetProps) {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const isDirtyRef = useRef(false);

  function closeSheet() {
    isDirtyRef.current = false;
    onClose();
  }

  function confirmDiscard() {
    showDialog({
      title: t('notes.discard.title'),
      message: t('notes.discard.message'),
      actions: [
        { label: t('notes.discard.confirm'), variant: 'danger', onPress: closeSheet },
        { label: t('notes.discard.keepEditing') },
      ],
    });
  }

  return (
    <Sheet
      {...props}
      isSwipeable={false}
      onClose={() => (isDirtyRef.current ? confirmDiscard() : closeSheet())}
    >
      <NoteForm
        initialNote={note}
        placeholder={placeholder}
        onChange={(newNote) => (isDirtyRef.current = newNote !== note)}
        onSave={(newNote) => onSave(newNote) && closeSheet()}
      />
    </Sheet>
  );
}
