import type { SetEntry } from '@/domain/model';
import { i18n } from '@/i18n/i18n';

/** Returns `Set 2` or `Warm-up 2`. */
export function formatSetName({
  setIndex,
  isWarmup,
}: Pick<SetEntry, 'setIndex' | 'isWarmup'>): string {
  return i18n.t(isWarmup ? 'journal.set.warmupNumber' : 'training.setNumber', {
    number: setIndex + 1,
  });
}
