export const exerciseForm = {
  createTitle: 'New exercise',
  editTitle: 'Edit exercise',
  name: {
    label: 'Name',
    placeholder: 'e.g. Landmine Press',
    hint: 'Everything else is optional.',
    blank: 'Enter a name for the exercise.',
    tooLong: 'Use up to {{max}} characters. This name has {{characterCount}}.',
    duplicate: '“{{existingName}}” already exists. Choose another name.',
  },
  photo: {
    label: 'Photo of the exercise',
    library: 'Choose photo',
    camera: 'Take photo',
    remove: 'Remove photo',
    permissionDenied: {
      title: 'Camera access is off',
      message: 'Allow it in your phone’s settings, or choose a photo instead.',
    },
    unreadable: { title: 'That photo couldn’t be read', message: 'Try another one.' },
    openSettings: 'Open settings',
  },
  muscles: 'Muscles worked',
  equipment: 'Equipment',
  loadType: {
    title: 'Load type',
    external: { label: 'Weight', caption: 'A bar, dumbbells or a stack' },
    bodyweight: { label: 'Bodyweight', caption: 'Any weight you log is added to yours' },
    assisted: { label: 'Assisted', caption: 'The weight helps you, so less is progress' },
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirm: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  delete: {
    button: 'Delete exercise',
    title: 'Delete {{name}}?',
    message_zero: 'It will be removed from your program and your exercises. This can’t be undone.',
    message_one:
      'It will be removed from your program and your exercises. The set you logged stays in your history, labelled “(deleted)”.',
    message_other:
      'It will be removed from your program and your exercises. The {{count}} sets you logged stay in your history, labelled “(deleted)”.',
    done: '{{name}} deleted',
  },
} as const;
