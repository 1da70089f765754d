export const program = {
  caption: '{{exercises}} · {{sets}}',
  add: 'Add',
  addLabel: 'Add exercise to {{day}}',
  addTitle: 'Add to {{day}}',
  added: '{{exercise}} added',
  removed: '{{exercise}} removed',
  removeLabel: 'Remove {{exercise}} from {{day}}',
  reorder: {
    handle: 'Reorder {{exercise}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: '{{exercise}} is now {{number}} of {{total}}',
  },
  alternatives: {
    title: 'Alternatives',
    toggle: 'Alternatives for {{exercise}}',
    empty: 'None yet. Add one for busy gym days.',
    add: 'Add alternative',
    remove: 'Remove alternative {{exercise}}',
    swap: 'Swap to {{exercise}}',
    swapped: 'Swapped to {{exercise}}',
    inDay: 'Already in {{day}}',
  },
  empty: {
    title: 'No exercises in {{day}}',
    message: 'Pick from the catalog or create your own.',
    action: 'Add an exercise',
  },
  reset: {
    button: 'Reset day to default',
    title: 'Reset {{day}} to default?',
    message:
      'This replaces the day’s exercises, alternatives, sets, rep ranges and rest types. Your history, weights and custom exercises are kept.',
    confirm: 'Reset {{day}}',
    done: '{{day}} is back to its default',
  },
} as const;
