import { useIsNarrowScreen } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { ActiveSession } from '@/domain/model';
import { countPlannedSets } from '@/domain/setChips';
import { ElapsedTime } from './ElapsedTime';

type SessionProgressTextProps = { session: ActiveSession };

/** The content of a caption: `6:12 · 2 of 18 sets`. */
export function SessionProgressText({ session }: SessionProgressTextProps) {
  const { t } = useTranslation();
  const key = useIsNarrowScreen() ? 'session.shortProgress' : 'session.progress';
  return (
    <>
      <ElapsedTime startedAt={session.startedAt} />
      {` · ${t(key, { logged: session.workingSetCount, planned: countPlannedSets(session) })}`}
    </>
  );
}
