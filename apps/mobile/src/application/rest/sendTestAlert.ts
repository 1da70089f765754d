import { i18n } from '@/i18n/i18n';
import type { AppContext } from '../AppContext';
import { findMissingPermission, promptForNotifications } from './alertPermissions';

/** Long enough to lock the phone. */
export const TEST_ALERT_DELAY_SEC = 5;

/** Schedules a test notification or, without the permission, plays the in-app alert. */
export async function sendTestAlert(context: AppContext): Promise<'scheduled' | 'inAppOnly'> {
  const { store, services } = context;
  await promptForNotifications(context);

  const { vibrate, light } = store.getState().settings;
  if (findMissingPermission(store.getState()) === 'notifications') {
    if (vibrate) services.haptics.playRestAlert();
    return 'inAppOnly';
  }
  await services.restNotifier.scheduleTestNotification({
    title: i18n.t('alerts.test.title'),
    body: i18n.t('alerts.test.body'),
    dueAtMs: services.getCurrentTime().getTime() + TEST_ALERT_DELAY_SEC * 1000,
    vibrate,
    light,
  });
  return 'scheduled';
}
