import moment from 'moment';
import type { AppContext } from '@/application/AppContext';
import { addFinishedSession, BENCH_PRESS, type buildSets } from './builders';

/** Stores one Push session of `slug` per element of `history`, a day apart, ending yesterday. */
export function addExerciseHistory(
  context: AppContext,
  history: ReturnType<typeof buildSets>[],
  slug = BENCH_PRESS,
) {
  history.forEach((sets, index) => {
    const startedAt = moment()
      .subtract(history.length - index, 'days')
      .toDate();
    addFinishedSession(context, { startedAt, sets: { [slug]: sets } });
  });
}
