import type { Database } from '@/data/database';
import type { Services } from '@/services/Services';
import type { AppStore } from '@/stores/createAppStore';

/** The first argument of every operation. */
export type AppContext = { database: Database; store: AppStore; services: Services };
