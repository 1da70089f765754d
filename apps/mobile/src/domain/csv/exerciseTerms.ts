import { getNameWords } from '../exerciseName';

/** Spellings and translations of a term, as singular words without accents. */
const SYNONYMS_BY_TERM = {
  barbell: ['bb', 'barbel', 'barra', 'barre', 'langhantel', 'bilanciere'],
  dumbbell: [
    'db',
    'dumbell',
    'dumbbel',
    'mancuerna',
    'macuerna',
    'halter',
    'haltere',
    'kurzhantel',
    'manubrio',
    'manubri',
  ],
  cable: ['polea', 'polia', 'cabo', 'poulie', 'kabel', 'kabelzug', 'cavo', 'cavi'],
  machine: ['maquina', 'maschine', 'macchina'],
  smithMachine: ['smith', 'smithmachine', 'multipower', 'multipresse'],
  fly: ['flye', 'flie'],
  one: ['single'],
  seated: ['sitting'],
};

const TERMS_BY_SYNONYM = new Map(
  Object.entries(SYNONYMS_BY_TERM).flatMap(([term, synonyms]) =>
    synonyms.map((synonym) => [synonym, term]),
  ),
);

/** Two words that are also written as one. */
const COMPOUND_WORD =
  /\b(?:(?:pull|push|press|chin|step|sit) (?:up|down)|skull crusher|face pull|dead lift|kick back|cross over|bent over|body weight|smith machine)\b/g;
const STOP_WORDS = new Set(['the', 'with', 'on', 'de', 'con', 'com', 'en', 'na', 'no', 'al', 'la']);

const removePluralSuffix = (word: string) =>
  word.replace(/(ch|sh|ss)es$/, '$1').replace(/([^s])s$/, '$1');

/** Returns the canonical terms of an exercise name or title: `DB Flyes` → `dumbbell`, `fly`. */
export function getTerms(name: string): string[] {
  return getNameWords(name)
    .map(removePluralSuffix)
    .join(' ')
    .replace(COMPOUND_WORD, (words) => words.replace(' ', ''))
    .split(' ')
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => TERMS_BY_SYNONYM.get(word) ?? word);
}
