export const records = {
  title_one: 'Personal record',
  title_other: 'Personal records',
  count_one: '{{count}} record',
  count_other: '{{count}} records',
  recordSet: '{{set}}, personal record',
  metric: {
    weight: 'Heaviest weight',
    addedWeight: 'Heaviest weight',
    assistance: 'Least assistance',
    oneRepMax: 'Estimated 1RM',
    reps: 'Most reps',
  },
} as const;
