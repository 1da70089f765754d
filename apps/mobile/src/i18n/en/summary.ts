export const summary = {
  title: '{{day}} done',
  duration: 'Duration',
  sets: 'Sets',
  volume: 'Volume',
  weightIncreases: 'Weight increases',
  setsDone: 'Sets done',
} as const;
