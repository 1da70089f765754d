export const common = {
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  noValue: '—',
  today: 'today',
  yesterday: 'yesterday',
  saveFailed:
    'That couldn’t be saved, so nothing changed. Check your phone’s storage and try again.',
  tabs: { Home: 'Home' },
  field: {
    integerRange: 'Enter a whole number from {{min}} to {{max}}',
    decimalRange: 'Enter a number from {{min}} to {{max}}, with up to two decimals',
    subtract: 'Subtract {{amount}}',
    add: 'Add {{amount}}',
  },
} as const;
