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
} as const;
