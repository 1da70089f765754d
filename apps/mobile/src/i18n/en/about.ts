export const about = {
  title: 'About',
  appName: 'Trisplit',
  version: 'Version {{version}}',
  summary: 'A push, pull, legs tracker that works offline. No account, no ads, no tracking.',
  privacy: {
    title: 'What leaves your phone',
    backups: {
      title: 'Drive backups',
      caption: 'Only when you ask for one. They go to a hidden folder in your own Google Drive.',
    },
    systemBackup: {
      title: 'Your phone’s own backup',
      caption:
        'If iCloud or Google backup is on for this phone, it can include your Trisplit data.',
    },
    drawings: {
      title: 'Requests for drawings',
      caption:
        'An exercise’s drawings are fetched from jsDelivr when you open its page. jsDelivr sees your IP address, never your workouts.',
    },
    sharing: {
      title: 'Files and feedback',
      caption: 'Only what you share, through the app that you choose.',
    },
  },
  credits: {
    title: 'Credits',
    drawings: {
      title: 'Exercise drawings',
      caption: 'Workout Guide by Bryl Lim, based on Everkinetic, CC BY-SA 4.0, recoloured',
    },
    muscleMap: {
      title: 'Muscle map',
      caption: 'react-native-body-highlighter by Hicham Elabbassi, MIT',
    },
    typeface: { title: 'Typeface', caption: 'Manrope, SIL OFL 1.1' },
    icons: { title: 'Icons', caption: 'Lucide, ISC' },
    openFailed: 'No browser could open {{url}}',
  },
  feedback: {
    title: 'Feedback',
    open: 'Send feedback',
    caption: 'Report a problem or suggest an idea',
    field: 'Your message',
    placeholder: 'What went wrong, or what would make Trisplit better?',
    hint: 'Only your message and the app’s version ({{version}}) are included.',
    explanation: 'Opens your mail app or the share sheet.',
    submit: 'Continue',
    error: {
      empty: 'Write a message first',
      tooLong: 'Shorten your message to {{max}} characters. It has {{length}}.',
    },
    subject: 'Trisplit feedback',
    signature: 'Trisplit {{version}}',
    recipient: 'To: {{address}}',
    sent: 'Feedback sent. Thank you!',
    unknownTitle: 'Did you send it?',
    unknownMessage: 'Trisplit can’t tell, so your message is still here.',
    clear: 'Yes, clear it',
    failedTitle: 'No app could be opened',
    failedMessage: 'Your message is still here. Try again, or copy it into your mail app.',
  },
} as const;
