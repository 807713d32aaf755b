export const evidence = {
  levels: { validated: 'Validated', 'research-based': 'Research-based', reflection: 'For reflection' },
} as const;
