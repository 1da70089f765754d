import fc from 'fast-check';
import { dismissAlertBanner, findBannerPermission } from '@/application/rest/alertBanner';
import {
  changeNotificationPermission,
  isFirstRestPromptDue,
  requestExactAlarms,
  showFirstRestPrompt,
} from '@/application/rest/alertPermissions';
import { adjustRest, changeRestMode, skipRest } from '@/application/rest/restOperations';
import { sendTestAlert } from '@/application/rest/sendTestAlert';
import { REST_ADJUSTMENT_SEC } from '@/domain/restTimer';
import { restModeArbitrary } from './arbitraries';
import { listActiveSessions } from './targets';

const listRestDeadlines = (context) =>
  listActiveSessions(context).flatMap(({ restEndsAt }) => restEndsAt ?? []);
const listFutureRestDeadlines = (context) =>
  listRestDeadlines(context).filter((restEndsAt) => restEndsAt > new Date());

export const REST_COMMANDS = {
  adjustRest: {
    frequency: 4,
    input: fc.constantFrom(REST_ADJUSTMENT_SEC, -REST_ADJUSTMENT_SEC),
    listTargets: listFutureRestDeadlines,
    run: (context, { input }) => adjustRest(context, input),
  },
  changeRestMode: {
    frequency: 4,
    input: restModeArbitrary,
    listTargets: listFutureRestDeadlines,
    run: (context, { input }) => changeRestMode(context, input),
  },
  skipRest: { frequency: 2, listTargets: listRestDeadlines, run: (context) => skipRest(context) },
};

export const ALERT_COMMANDS = {
  showFirstRestPrompt: {
    frequency: 8,
    listTargets: ({ store }) => [store.getState()].filter(isFirstRestPromptDue),
    run: (context) => showFirstRestPrompt(context),
  },
  dismissAlertBanner: {
    frequency: 4,
    listTargets: ({ store }) => [findBannerPermission(store.getState())].filter(Boolean),
    run: (context, { target }) => dismissAlertBanner(context, target),
  },
  changeNotificationPermission: { run: (context) => changeNotificationPermission(context) },
  requestExactAlarms: { run: (context) => requestExactAlarms(context) },
  sendTestAlert: { run: (context) => sendTestAlert(context) },
};
