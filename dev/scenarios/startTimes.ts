import moment from 'moment';
import { createIndices } from '@/domain/collections';
import { createRandom } from './createRandom';

const MISSED_DAY_PROBABILITY = 0.16;
const REST_DAY_AGE = 2;

/** Returns an evening start time on each of the `dayCount` days before `now`, oldest first. */
export function listDailyStartTimes(now: Date, dayCount: number): Date[] {
  const getRandom = createRandom(1701);
  return createIndices(dayCount).map((index) =>
    moment(now)
      .subtract(dayCount - index, 'days')
      .startOf('day')
      .hour(17)
      .add(Math.floor(getRandom() * 110), 'minutes')
      .toDate(),
  );
}

/** Returns six months of start times that end yesterday, with a weekly rest and some missed days. */
export function listSixMonthStartTimes(now: Date): Date[] {
  const getRandom = createRandom(4242);
  const dayCount = moment(now).diff(moment(now).subtract(6, 'months'), 'days');
  return listDailyStartTimes(now, dayCount).filter((_, index) => {
    const ageDays = dayCount - index;
    if (ageDays % 7 === REST_DAY_AGE) return false;
    return ageDays < 7 || getRandom() > MISSED_DAY_PROBABILITY;
  });
}
