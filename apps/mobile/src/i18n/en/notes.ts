export const notes = {
  label: 'Note',
  add: 'Add a note',
  edit: 'Edit note: {{note}}',
  exercise: {
    caption: 'Shown every time you do this exercise',
    placeholder: 'Seat 4, narrow grip',
  },
  session: { title: 'Workout note', placeholder: 'How did it go?' },
  tooLong: 'Use up to {{max}} characters. This note has {{characterCount}}.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed in this note isn’t saved yet.',
    confirm: 'Discard changes',
    keepEditing: 'Keep editing',
  },
} as const;
