export const alerts = {
  channel: {
    vibrationAndLight: 'Rest over (vibration and light)',
    vibration: 'Rest over (vibration)',
    light: 'Rest over (light)',
    silent: 'Rest over (silent)',
  },
  banner: {
    notifications: {
      title: 'Notifications are off',
      message: 'Rest alerts and vibration only work while Trisplit is open.',
      action: 'Open settings',
    },
    exactAlarms: {
      title: 'Rest alerts may be late',
      message: 'Android can delay them until you allow alarms for Trisplit.',
      action: 'Allow alarms',
    },
    dismiss: 'Hide for this workout',
  },
  exactAlarmOffer: {
    title: 'Get rest alerts on time',
    message:
      'With your phone locked, Android can hold an alert back for minutes. Turn on “Alarms & reminders” for Trisplit to get it when your rest ends.',
    decline: 'Not now',
  },
  test: {
    title: 'Test alert',
    body: 'This is how you’ll know that your rest is over.',
    scheduled: 'The alert comes in {{seconds}} seconds. Lock your phone to try it.',
    inAppOnly: 'Notifications are off, so alerts only work while Trisplit is open.',
  },
  requestFailed: 'That didn’t work. Check Trisplit’s permissions in your phone’s settings.',
} as const;
