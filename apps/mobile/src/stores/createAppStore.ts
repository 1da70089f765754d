import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActiveSession, Day, LocalDate, Settings } from '@/domain/model';
import type { AlertPermissionName, AlertPermissions } from '@/services/RestNotifier';

export type ExercisePickerRequest = {
  title: string;
  /** Exercises of this day's category are listed first, and those in its program are marked. */
  day?: Day;
  /** Exercises that are listed but cannot be chosen. */
  disabledIds?: string[];
  /** Lists only these exercises, deleted ones included, and does not offer to create one. */
  allowedIds?: string[];
  /** Called after the picker closes. */
  onSelect: (exerciseId: string) => void;
};

export type AppState = {
  /** Incremented after each committed transaction; readers query SQLite again when it changes. */
  revision: number;
  /** Mirror of the settings row. */
  settings: Settings;
  /** Mirror of the active session, which includes the rest timer's deadline. */
  activeSession: ActiveSession | null;
  today: LocalDate;
  /** The latest request. It holds a callback, which a route parameter cannot. */
  exercisePickerRequest?: ExercisePickerRequest;
  /** Undefined until the system has reported them. */
  alertPermissions?: AlertPermissions;
  /** The deadline of the last rest that needs no further alert. */
  alertedDeadlineMs?: number;
  dismissedAlertBanner?: { sessionId: string; permissionName: AlertPermissionName };
  /** The text of the feedback form, which outlives its screen. */
  feedbackDraft?: string;
};

export type AppStore = StoreApi<AppState>;

export function createAppStore(initialState: Omit<AppState, 'revision'>): AppStore {
  return createStore<AppState>(() => ({ ...initialState, revision: 0 }));
}
