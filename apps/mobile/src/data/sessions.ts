import { and, desc, eq, lt, lte } from 'drizzle-orm';
import type { Session } from '@/domain/model';
import type { Database } from './database';
import { sessions } from './schema';

export function findSession(database: Database, sessionId: string): Session | undefined {
  return database.select().from(sessions).where(eq(sessions.id, sessionId)).get();
}

export function findActiveSessionRow(database: Database): Session | undefined {
  return database.select().from(sessions).where(eq(sessions.state, 'active')).get();
}

/** Returns the finished session of the same day that precedes `sessionId`. */
export function findPreviousSession(database: Database, sessionId: string): Session | undefined {
  const session = findSession(database, sessionId);
  if (!session) return undefined;
  return database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.state, 'finished'),
        eq(sessions.day, session.day),
        lte(sessions.localDate, session.localDate),
        lt(sessions.startedAt, session.startedAt),
      ),
    )
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt))
    .limit(1)
    .get();
}

export function insertSession(database: Database, session: Session): void {
  database.insert(sessions).values(session).run();
}

export function updateSession(
  database: Database,
  sessionId: string,
  changes: Partial<Session>,
): void {
  database.update(sessions).set(changes).where(eq(sessions.id, sessionId)).run();
}

/** Deletes the session and, by cascade, its exercises and sets. */
export function deleteSession(database: Database, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}
