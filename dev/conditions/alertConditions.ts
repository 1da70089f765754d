import type { Conditions } from './Conditions';

export const ALERT_CONDITIONS: Conditions = {
  'exact-alarms-denied'({ restNotifier }) {
    restNotifier.permissions.exactAlarms = 'denied';
  },
  'feedback-failure'({ feedbackComposer }) {
    feedbackComposer.composeMessage = () => Promise.reject(new Error('No activity found'));
  },
  'notifications-denied'({ restNotifier }) {
    restNotifier.permissions.notifications = 'blocked';
  },
};
