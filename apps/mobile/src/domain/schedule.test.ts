import { getWeekDates } from './localDate';
import { isRestDay, planWeek } from './schedule';

const MONDAY = '2027-01-18';

function describeWeek(schedule, recentSessions = [], today = MONDAY) {
  const week = planWeek({ schedule, recentSessions, weekDates: getWeekDates(today, 1), today });
  return week.map(({ days }) => days.join('+') || 'rest').join(' ');
}

it.each([
  ['three', 'push rest pull rest legs rest rest'],
  ['five', 'push pull rest legs rest push pull'],
  ['six', 'push pull legs push pull legs rest'],
])('plans the week of schedule %s', (schedule, expectedWeek) => {
  expect(describeWeek(schedule)).toBe(expectedWeek);
});

it('skips no workout after missed days', () => {
  const sessions = [{ day: 'push', localDate: MONDAY }];

  expect(describeWeek('six', sessions, '2027-01-22')).toBe('push rest rest rest pull legs push');
});

it('counts consecutive days across the start of the week', () => {
  const sessions = ['push', 'pull', 'legs'].map((day, index) => ({
    day,
    localDate: `2027-01-${15 + index}`,
  }));

  expect(describeWeek('six', sessions)).toBe('push pull legs rest push pull legs');
});

it.each([
  ['five', 'pull', '2027-01-19', true],
  ['five', 'legs', '2027-01-19', true],
  ['five', 'push', '2027-01-19', false],
  ['five', 'pull', '2027-01-20', false],
  ['three', 'pull', '2027-01-19', false],
])(
  'with schedule %s and %s on 18 January, %s is a rest day: %s',
  (schedule, day, date, expected) => {
    expect(isRestDay(schedule, { day, localDate: MONDAY }, date)).toBe(expected);
  },
);

it('starts the week on Sunday for firstWeekday 0', () => {
  expect(getWeekDates('2027-01-23', 0)[0]).toBe('2027-01-17');
});
