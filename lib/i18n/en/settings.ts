export const settings = {
  title: 'Settings',
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { light: 'Light', dark: 'Dark', system: 'System' },
    textSize: 'Text size',
    textSizes: { small: 'Small', standard: 'Medium', large: 'Large' },
    motion: 'Less motion',
    motionDetail: 'Keep screens and charts still',
    haptics: 'Haptics',
    hapticsDetail: 'A light tap when you answer',
  },
  guest: { title: 'You’re here as a guest', signIn: 'Sign in' },
  profile: {
    title: 'Your profile',
    name: 'Name',
    nameHint: 'Optional. Tarn greets you by it on Home.',
    nameInvalid: 'Use at most {{max}} characters',
    email: 'E-mail',
    noEmail: 'Not shared with Tarn',
    joined: 'Joined',
    save: 'Save',
    saved: 'Profile saved',
  },
  support: { title: 'Support lines', detail: 'Someone to talk to, right now' },
  data: {
    title: 'Your data',
    crashReports: 'Send crash reports',
    crashReportsDetail: 'They help us fix faults, and never include your answers',
    exportAll: 'Export everything',
    exportAllDetail: 'Answers, results, goals and notes, as a JSON file',
    exportScores: 'Export scores',
    exportScoresDetail: 'A CSV file for spreadsheets',
    noScores: 'Finish a test first, and its scores will be ready to export.',
    exportFailed: 'The export couldn’t be made. Please try again.',
  },
  accountTitle: 'Account',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Everything is saved in your account, and will be here again when you sign in.',
    unsentTitle_one: 'One change hasn’t been sent',
    unsentTitle_other: '{{count}} changes haven’t been sent',
    unsentMessage:
      'If you sign out now, unsent work stays hidden on this device. It reaches your account only when you sign in here again.',
    unsentConfirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete account?',
    message:
      'Your answers, results, goals and notes will be deleted everywhere. This can’t be undone.\n\nIt doesn’t cancel a subscription. If you have one, cancel it in the App Store or Google Play.',
    confirm: 'Delete for good',
    signInFirst: 'Sign in again first',
    offline: 'You seem to be offline. Connect, then try deleting again.',
    failed: 'Your account couldn’t be deleted. Please try again.',
  },
  erasure: {
    label: 'Erase this device’s data',
    title: 'Erase everything here?',
    message:
      'All answers and results on this device will be erased, along with any unsent work left by someone who signed out. This can’t be undone.',
    confirm: 'Erase for good',
    done: 'This device’s data has been erased',
  },
  privacy: {
    title: 'What is stored, and why',
    introduction:
      'Your answers are personal. Tarn has no adverts and no tracking, and keeps only what it needs to work.',
    topics: {
      device: {
        title: 'On this device',
        text: 'Your answers, results, goals and notes are saved here first, so Tarn works offline. As a guest, your answers never leave this device.',
      },
      account: {
        title: 'In your account',
        text: 'Your e-mail, your name if you give one, and your answers, results, Shorts progress, goals, check-ins and notes, so any phone can pick them up. Your password is kept only in a form that can’t be read back.',
      },
      ai: {
        title: 'For paintings and notes',
        text: 'Only the area, your band labels and your four letters are sent to make a painting or a note, also as a guest. The AI never sees your answers, name or e-mail.',
      },
      purchases: {
        title: 'When you subscribe',
        text: 'The App Store or Google Play takes the payment. Tarn keeps the purchase’s reference and end date, and never sees your card.',
      },
      crashes: {
        title: 'If the app crashes',
        text: 'The phone app can tell Google’s Crashlytics what failed, on which kind of phone, with a random installation number. Answers are never included, and you can turn this off.',
      },
      control: {
        title: 'You stay in charge',
        text: 'Export everything from Settings whenever you like. Deleting your account removes it from Tarn at once, and from your other phones when they next connect. If you used Sign in with Apple, look under it in your Apple Account settings afterwards, and remove Tarn if it’s still listed.',
      },
    },
  },
} as const;
