export const launch = {
  failedTitle: 'Your workouts couldn’t be opened',
  failedMessage:
    'Nothing has been deleted. Check that your phone has free storage, then try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your workouts are safe, including every set you logged today.',
  restart: 'Restart Trisplit',
  newerTitle: 'Update Trisplit to continue',
  newerMessage:
    'Your workouts were saved by a newer version of Trisplit. They are safe, and will open once you update the app.',
} as const;
