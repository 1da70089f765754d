import { Section } from '@trisplit/ui';
import type { ReactNode } from 'react';
import { readSessionsOnDate } from '@/data/sessionsByDate';
import type { LocalDate, Session } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { SessionCard } from './SessionCard';

type DateSectionProps = {
  date: LocalDate;
  /** Shown when `date` has no session. */
  emptyContent: ReactNode;
  onOpenSession: (session: Session) => void;
};

export function DateSection({ date, emptyContent, onOpenSession }: DateSectionProps) {
  const { formatDate } = useFormatter();
  const sessions = useQuery(readSessionsOnDate, date);
  return (
    <Section title={formatDate(date, 'long')}>
      {sessions.length === 0 && emptyContent}
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} onPress={() => onOpenSession(session)} />
      ))}
    </Section>
  );
}
