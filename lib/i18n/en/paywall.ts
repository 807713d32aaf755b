export const paywall = {
  headings: {
    general: {
      title: 'Go further with Premium',
      message: 'More ways to see yourself clearly.',
    },
    test: { message: 'This test is part of Premium.' },
    shorts: {
      title: 'The rest of your Shorts',
      message: 'Premium opens every Short of your {{title}} result.',
    },
    notes: {
      title: 'More Guide notes',
      message: 'You’ve had your free note for today. Premium has no daily limit.',
    },
    active: { title: 'You have Premium' },
  },
  name: 'Tarn Premium',
  benefits: {
    tests_one: 'One more test',
    tests_other: '{{count}} more tests',
    testsDetail: '{{count}} more scores to explore',
    shorts: 'Every Short of every result',
    shortsDetail: 'The free plan has the first {{count}}',
    notes: 'More AI Guide notes',
    notesDetail: 'The free plan has {{count}} a day',
  },
  alwaysFree: 'Always free: {{count}} tests, paintings, goals and articles.',
  plans: {
    label: 'Plans',
    saving: 'Save {{percent}}%',
    unavailable: 'The plans couldn’t be loaded from the store. Check your connection and try again.',
  },
  periodNames: {
    day_one: 'Daily',
    day_other: '{{count}} days',
    week_one: 'Weekly',
    week_other: '{{count}} weeks',
    month_one: 'Monthly',
    month_other: '{{count}} months',
    year_one: 'Yearly',
    year_other: '{{count}} years',
  },
  periods: {
    day_one: 'a day',
    day_other: 'every {{count}} days',
    week_one: 'a week',
    week_other: 'every {{count}} weeks',
    month_one: 'a month',
    month_other: 'every {{count}} months',
    year_one: 'a year',
    year_other: 'every {{count}} years',
  },
  priceSummary: '{{price}} {{period}}. Renews until you cancel.',
  renewalTerms: {
    apple:
      'Your Apple Account is charged when you confirm, and again each period unless you cancel at least 24 hours before it ends. Cancel any time in the App Store, and keep Premium until the period you paid for is over.',
    google:
      'Your Google Play account is charged when you confirm, and again each period unless you cancel before it ends. Cancel any time in Google Play, and keep Premium until the period you paid for is over.',
  },
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  buy: 'Buy Premium',
  restore: 'Restore purchase',
  accountFirst: 'Premium belongs to your account, so you’ll sign up or sign in first.',
  done: 'Done',
  phoneOnly: {
    title: 'Buy Premium in the phone app',
    message: 'Subscribe in Tarn on iPhone or Android, and Premium opens here too, with the same account.',
  },
  statuses: {
    active: 'Premium is ready for you',
    inactive: 'We didn’t find an active subscription. Check that you’re using the account that bought it.',
    pending:
      'Your purchase is waiting for approval or payment. Premium opens as soon as the store confirms it.',
    not_started: 'We couldn’t reach Tarn, so you haven’t been charged. Check your connection and try again.',
    unconfirmed:
      'We couldn’t confirm your purchase just now. If you’ve paid, there’s no need to pay again: try Restore in a moment.',
    other_account: 'This subscription belongs to another Tarn account. Sign in to that one to use it.',
    store_error: 'The store couldn’t finish that. Please try again in a moment.',
  },
  activeUntil: 'Your current period runs until {{date}}.',
  settings: {
    title: 'Premium',
    free: 'You’re on the free plan',
    freeDetail: 'See what Premium adds, or restore a purchase',
  },
  manage: {
    apple: 'Manage in the App Store',
    google: 'Manage in Google Play',
    detail: 'Change or cancel a plan bought there',
  },
} as const;
