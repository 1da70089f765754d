export const summary = {
  title: '{{day}} done',
  duration: 'Duration',
  sets_one: 'Set',
  sets_other: 'Sets',
  volume: 'Volume',
  volumeUp: 'Volume, up {{percent}}%',
  volumeDown: 'Volume, down {{percent}}%',
  volumeUnchanged: 'Volume, no change',
  weightIncreases: 'Weight increases',
  setsDone: 'Sets done',
} as const;
