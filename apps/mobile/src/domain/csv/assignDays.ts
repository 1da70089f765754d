import { groupBy } from '../collections';
import { DAYS, type Category, type Day } from '../model';
import type { CsvSession, CsvSet } from './collectSessions';
import { getTerms } from './exerciseTerms';
import { memoizeByText } from './memoizeByText';

/** Sessions of one kind whose day neither the title nor the exercises decide. */
export type DayQuestion = {
  key: string;
  /** The distinct titles of the sessions when they differ only in numbers; otherwise empty. */
  titles: string[];
  /** The days that tie for most sets in the first session. */
  tiedDays: Day[];
  defaultDay: Day;
  sessions: CsvSession[];
};

type CategoryGetter = (set: CsvSet) => Category;

const TITLE_PATTERNS: Record<Day, RegExp> = {
  push: /\b(push|empuje|empurrar|drucken|poussee|spinta)(day|[ab])?(?![a-z])/,
  pull: /\b(pull|tiron|jale|puxar|ziehen|tirage|tirata)(day|[ab])?(?![a-z])/,
  legs: /\b(legs?|pierna|perna|beine?|jambe|gambe|benen|nogi)(day|tag|[ab])?(?![a-z])|ноги/,
};

/** Returns the day that `title` names, or undefined when it names none or several. */
function findDayInTitle(title: string): Day | undefined {
  const terms = getTerms(title).join(' ');
  const days = DAYS.filter((day) => TITLE_PATTERNS[day].test(terms));
  return days.length === 1 ? days[0] : undefined;
}

function findDaysWithMostSets(sets: CsvSet[], getCategory: CategoryGetter): Day[] {
  const setsByCategory = groupBy(sets, getCategory);
  const maxSetCount = Math.max(...DAYS.map((day) => setsByCategory.get(day)?.length ?? 0));
  return DAYS.filter((day) => setsByCategory.get(day)?.length === maxSetCount);
}

const getTitleKey = ({ title }: CsvSession) => getTerms(title.replace(/[\d#]/g, '')).join(' ');

/** Groups `sessions` by title. Those whose title is empty or unique are grouped by their tie. */
function buildQuestions(sessions: CsvSession[], getCategory: CategoryGetter): DayQuestion[] {
  const sessionsByTitleKey = groupBy(sessions, getTitleKey);
  const sessionsByKind = groupBy(sessions, (session) => {
    const titleKey = getTitleKey(session);
    return titleKey && sessionsByTitleKey.get(titleKey)?.length !== 1
      ? `title:${titleKey}`
      : `tie:${findDaysWithMostSets(session.sets, getCategory).join()}`;
  });

  return [...sessionsByKind]
    .map(([key, group]) => {
      const [titleKey, ...otherTitleKeys] = new Set(group.map(getTitleKey));
      const hasCommonTitle = titleKey !== '' && otherTitleKeys.length === 0;
      const groupSets = group.flatMap(({ sets }) => sets);
      return {
        key,
        titles: hasCommonTitle ? [...new Set(group.map(({ title }) => title))] : [],
        tiedDays: findDaysWithMostSets(group[0]?.sets ?? [], getCategory),
        defaultDay: findDaysWithMostSets(groupSets, getCategory)[0] ?? DAYS[0],
        sessions: group,
      };
    })
    .sort((first, second) => second.sessions.length - first.sessions.length);
}

/**
 * Assigns each session the day that its title names, else the day with most of its sets, else the
 * answer in `daysByQuestionKey` or the default of its question.
 */
export function assignDays(
  sessions: CsvSession[],
  getCategory: CategoryGetter,
  daysByQuestionKey: ReadonlyMap<string, Day>,
): { assignedSessions: (CsvSession & { day: Day })[]; dayQuestions: DayQuestion[] } {
  const findTitleDay = memoizeByText(findDayInTitle);
  const assignedSessions: (CsvSession & { day: Day })[] = [];
  const undecidedSessions: CsvSession[] = [];
  for (const session of sessions) {
    const titleDay = findTitleDay(session.title);
    const [day, tiedDay] = titleDay ? [titleDay] : findDaysWithMostSets(session.sets, getCategory);
    if (day && !tiedDay) assignedSessions.push({ ...session, day });
    else undecidedSessions.push(session);
  }

  const dayQuestions = buildQuestions(undecidedSessions, getCategory);
  for (const question of dayQuestions) {
    const day = daysByQuestionKey.get(question.key) ?? question.defaultDay;
    for (const session of question.sessions) assignedSessions.push({ ...session, day });
  }
  return { assignedSessions, dayQuestions };
}
