export const rest = {
  label: 'Rest',
  over: 'Rest over',
  openSession: 'Resume',
  skip: 'Skip',
  shorten: 'Shorten rest by {{count}} seconds',
  extend: 'Extend rest by {{count}} seconds',
  mode: 'Rest type',
  nextSet: '{{exercise}}, set {{number}} of {{setCount}}',
  allSetsDone: 'All sets done. Finish your workout.',
} as const;
