export const launch = {
  failedTitle: 'Your workouts couldn’t be opened',
  failedMessage:
    'Nothing has been deleted. Check that your phone has free storage, then try again.',
  newerTitle: 'Update Trisplit to continue',
  newerMessage:
    'Your workouts were saved by a newer version of Trisplit. They are safe, and will open once you update the app.',
} as const;
