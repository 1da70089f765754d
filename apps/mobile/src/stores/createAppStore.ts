import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActiveSession, LocalDate, Settings } from '@/domain/model';

export type AppState = {
  /** Incremented after each committed transaction; readers query SQLite again when it changes. */
  revision: number;
  /** Mirror of the settings row. */
  settings: Settings;
  /** Mirror of the active session, which includes the rest timer's deadline. */
  activeSession: ActiveSession | null;
  today: LocalDate;
};

export type AppStore = StoreApi<AppState>;

export function createAppStore(initialState: Omit<AppState, 'revision'>): AppStore {
  return createStore<AppState>(() => ({ ...initialState, revision: 0 }));
}
