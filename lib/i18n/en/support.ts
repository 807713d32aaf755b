export const support = {
  card: {
    label: 'Support',
    distress: {
      title: 'You don’t have to carry this alone',
      message: 'This is not a diagnosis. A doctor or counsellor can help, and someone will listen right now.',
    },
    'self-harm': {
      title: 'You don’t have to carry this alone',
      message:
        'You mentioned thoughts of death or of hurting yourself. They can ease with help, and someone will listen right now.',
    },
    'partner-fear': {
      title: 'You deserve to feel safe',
      message:
        'Feeling afraid of a partner is never your fault, and you don’t have to raise it with them. A confidential line can help you think. Use a phone they can’t check.',
    },
    'child-harm': {
      title: 'Help for you keeps your child safe',
      message:
        'If you feel close to hurting your child, leave them somewhere safe and step away. Your doctor or a support line will listen without judging.',
    },
  },
  notice: { text: 'If things feel heavy right now, someone is ready to listen.', link: 'See support lines' },
  emergency: 'If anyone is in danger now, call {{number}}.',
  emergencyUnknown: 'If anyone is in danger now, call your local emergency number.',
  call: 'Call {{number}}',
  callOrText: 'Call or text {{number}}',
  text: 'Text {{number}}',
  findHelpline: 'Find a helpline',
  otherCountries: 'Other countries',
  screen: {
    title: 'Support lines',
    introduction:
      'You don’t need to be in crisis to call. These lines are there for anyone who is finding things hard.',
    country: 'Country',
    changeCountry: 'Change country',
    kinds: { crisis: 'Someone to talk to', abuse: 'If you are afraid of a partner' },
    emergency: 'Emergency services',
    directory: 'Anywhere in the world',
    directoryDetail: 'findahelpline.com lists lines by country and by subject.',
  },
  countries: {
    AU: 'Australia',
    CA: 'Canada',
    DE: 'Germany',
    IN: 'India',
    IE: 'Ireland',
    NZ: 'New Zealand',
    NO: 'Norway',
    ES: 'Spain',
    GB: 'United Kingdom',
    US: 'United States',
    other: 'Somewhere else',
  },
} as const;
