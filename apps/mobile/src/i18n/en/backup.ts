const UNREADABLE_TITLE = 'Backup unreadable';
const REFUSED_TITLE = 'Drive refused, try later';

export const backup = {
  title: 'Backup and restore',
  never: 'Never',
  dateAndTime: '{{date}}, {{time}}',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  status: {
    lastBackup: 'Last backup',
    nothingYet: 'New phone? Restore a backup to bring your workouts back.',
    upToDate: 'No new workouts since then',
    newWorkouts_one: '{{value}} workout since then',
    newWorkouts_other: '{{value}} workouts since then',
    onlyHere_one: '{{value}} workout is only on this phone',
    onlyHere_other: '{{value}} workouts are only on this phone',
  },
  drive: {
    section: 'On Google Drive',
    signIn: 'Sign in to Google Drive',
    signInAgain: 'Sign in again',
    privacy: 'Trisplit sees only its own hidden folder.',
    notSetUp: 'Google Drive is not set up in this build. You can still back up to a file.',
    backUp: 'Back up now',
    backedUp: 'Backed up to Google Drive',
    loadFailed: 'Your backups couldn’t be loaded',
    emptyTitle: 'No backups yet',
    emptyMessage: 'Tap Back up now to make the first one.',
    retention: 'Drive keeps your newest {{count}} backups.',
    restore: 'Restore',
    restoreLabel: 'Restore backup from {{date}}, {{size}}',
    signOut: 'Sign out',
    signOutCaption: 'Your backups stay on Drive',
  },
  offer: {
    title: 'Restore your backup first?',
    message:
      'This phone has no workouts yet, and your Drive has a backup from {{date}}. Drive keeps only the newest {{count}}, so empty backups would push out real ones.',
    restore: 'Restore latest backup',
    notNow: 'Not now',
    backUpAnyway: 'Back up anyway',
  },
  file: {
    section: 'Backup file',
    save: 'Save to a file',
    saveCaption: 'No sign-in needed',
    restore: 'Restore from a file',
    restoreCaption: 'Choose a saved backup',
    confirmTitle: 'Did you save the file?',
    confirmMessage: 'Keep it somewhere other than this phone, such as your email or a computer.',
    confirm: 'Yes, it’s saved',
    deny: 'Not yet',
  },
  restore: {
    title: 'Restore this backup?',
    source: 'Backup',
    confirm: 'Replace my data',
    done: 'Backup restored',
  },
  undo: {
    title: 'Undo the restore?',
    source: 'Before restore',
    confirm: 'Bring it back',
    done: 'Restore undone',
    action: 'Undo restore',
    caption: 'Bring back what the last restore replaced',
  },
  comparison: {
    phone: 'On this phone',
    lastWorkout: 'Last: {{date}}',
    emptyJournal: 'None logged',
    workouts_one: 'workout',
    workouts_other: 'workouts',
    activeTitle: 'Your {{day}} workout in progress will be removed',
    consequence:
      'This replaces the workouts, program, exercises and settings on this phone. You can undo it afterwards.',
  },
  progress: {
    signingIn: 'Signing in…',
    listing: 'Looking for your backups…',
    collecting: 'Preparing your backup…',
    sharing: 'Choose where to save it',
    uploading: 'Uploading to Google Drive…',
    reading: 'Reading the backup…',
    validating: 'Checking the backup…',
    snapshotting: 'Keeping a copy for undo…',
    restoring: 'Restoring…',
    wait: 'Wait until this finishes',
    hint: 'Keep Trisplit open until this finishes.',
  },
  reminder: {
    title: 'Time for a backup',
    message: '{{value}} workouts are only on this phone.',
    action: 'Back up',
    dismiss: 'Dismiss backup reminder',
  },
  error: {
    unreadable: {
      title: UNREADABLE_TITLE,
      message:
        'This file is incomplete or isn’t a Trisplit backup. Nothing changed. For a CSV file, use Import workouts.',
    },
    invalidField: {
      title: UNREADABLE_TITLE,
      message: 'This file is damaged at “{{fieldPath}}”. Nothing changed. Try another backup.',
    },
    newerVersion: {
      title: UNREADABLE_TITLE,
      message: 'It was made by a newer version of Trisplit. Update the app, then try again.',
    },
    fileTooLarge: {
      title: UNREADABLE_TITLE,
      message: 'This file is over {{limitMb}} MB, the limit for a backup. Nothing changed.',
    },
    dataTooLarge: {
      title: 'Too much to back up',
      message:
        'A backup holds up to {{limitMb}} MB. Remove some exercise photos or imported workouts, then try again.',
    },
    offline: {
      title: 'No connection, try later',
      message: 'Nothing on this phone changed.',
    },
    signInRequired: {
      title: 'Your Google sign-in has expired',
      message: 'Sign in again to reach your backups.',
    },
    signInFailed: {
      title: 'Couldn’t sign in',
      message: 'Google didn’t accept the sign-in. Try again, or save to a file.',
    },
    refused: { title: REFUSED_TITLE, message: 'Nothing on this phone changed.' },
    driveFull: {
      title: REFUSED_TITLE,
      message: 'Your Google Drive is full. Free up some space, or save to a file.',
    },
    permissionMissing: {
      title: REFUSED_TITLE,
      message: 'Trisplit has no permission to use its Drive folder. Allow it when you sign in.',
    },
    unavailable: {
      title: 'Drive isn’t working, try later',
      message: 'The problem is on Google’s side. Nothing on this phone changed.',
    },
    notFound: {
      title: 'That backup is no longer on Drive',
      message: 'Nothing changed. Choose another one.',
    },
    unexpected: {
      title: 'That didn’t work',
      message: 'Your workouts are unchanged. Check your phone’s storage and try again.',
    },
  },
} as const;
