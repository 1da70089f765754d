import type { RestMode, Session, Settings } from './model';

export const REST_ADJUSTMENT_SEC = 15;

/** The session fields of a cancelled rest. */
export const NO_REST = { restStartedAt: null, restEndsAt: null, restSetEntryId: null };

export type RestTimer = { startedAtMs: number; endsAtMs: number; setEntryId: string };

/** Returns the session's rest, which may have elapsed, or null when it has none. */
export function getRestTimer(session: Session | null): RestTimer | null {
  if (!session?.restStartedAt || !session.restEndsAt || !session.restSetEntryId) return null;
  return {
    startedAtMs: session.restStartedAt.getTime(),
    endsAtMs: session.restEndsAt.getTime(),
    setEntryId: session.restSetEntryId,
  };
}

export function getRestDurationSec(restMode: RestMode, settings: Settings): number {
  return restMode === 'power' ? settings.restPowerSec : settings.restHypertrophySec;
}

/** Returns the seconds until `endsAtMs`, rounded up, or 0 when it has passed. */
export function calculateRemainingSec(endsAtMs: number, now: Date): number {
  return Math.max(0, Math.ceil((endsAtMs - now.getTime()) / 1000));
}
