import { useEffect, useState } from 'react';
import type { Database } from '@/data/database';
import { findSession } from '@/data/sessions';
import { readCalendarEntries } from '@/data/sessionsByDate';
import { getMonthStart } from '@/domain/localDate';
import type { LocalDate, Session } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useQuery } from '@/hooks/useQuery';

/** What the user last chose. The most specific field applies; without any, the current month does. */
type Selection = { monthStart?: LocalDate; date?: LocalDate; sessionId?: string };

/** Reads the date from the selected session, so that the selection follows a corrected date. */
function findChosenDate(database: Database, { date, sessionId }: Selection): LocalDate | undefined {
  const session = sessionId ? findSession(database, sessionId) : undefined;
  return session?.localDate ?? date;
}

/** Returns `today` when it is one of `sessionDates`, else the last of them. */
function findDefaultDate(sessionDates: LocalDate[], today: LocalDate): LocalDate | undefined {
  return sessionDates.includes(today) ? today : sessionDates.at(-1);
}

/** Holds the Journal's month and date. A new day, or a session that starts or ends, resets them. */
export function useJournalSelection() {
  const { store } = useAppContext();
  const today = useAppState((state) => state.today);
  const [selection, setSelection] = useState<Selection>({});
  const chosenDate = useQuery(findChosenDate, selection);
  const monthStart = getMonthStart(chosenDate ?? selection.monthStart ?? today);
  const entries = useQuery(readCalendarEntries, monthStart);
  const sessionDates = entries.map(({ localDate }) => localDate);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const hasSessionChanged = state.activeSession?.id !== previousState.activeSession?.id;
        if (hasSessionChanged || state.today !== previousState.today) setSelection({});
      }),
    [store],
  );

  return {
    monthStart,
    entries,
    selectedDate: chosenDate ?? findDefaultDate(sessionDates, today),
    selectMonth: (newMonthStart: LocalDate) => setSelection({ monthStart: newMonthStart }),
    selectDate: (date: LocalDate) => setSelection({ date }),
    selectSession: ({ id, localDate }: Session) => setSelection({ date: localDate, sessionId: id }),
  };
}
