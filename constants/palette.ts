import type { AreaId } from '@/core/areas';

export type ColorScheme = 'light' | 'dark';

export type AccentName = AreaId | 'action' | 'done' | 'caution' | 'danger' | 'neutral';

/** `color` reaches 4.8:1 on its own `wash` and on well, page and card. */
export interface Accent {
  color: string;
  wash: string;
}

export interface Palette {
  well: string;
  page: string;
  card: string;
  line: string;
  ink: string;
  quiet: string;
  /** Text on an accent's `color`. */
  onFill: string;
  accents: Record<AccentName, Accent>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    well: '#E6F0FB',
    page: '#F2F8FE',
    card: '#FFFFFF',
    line: '#D5E5F6',
    ink: '#142545',
    quiet: '#4F6489',
    onFill: '#FFFFFF',
    accents: {
      action: { color: '#1F5BD8', wash: '#DFEAFD' },
      done: { color: '#177247', wash: '#DCF4E6' },
      caution: { color: '#A34D08', wash: '#FDEEDA' },
      danger: { color: '#B3261E', wash: '#FDE7E5' },
      neutral: { color: '#4F6489', wash: '#E6F0FB' },
      mental: { color: '#0B6E88', wash: '#DCF1F6' },
      social: { color: '#A34D08', wash: '#FDEEDA' },
      career: { color: '#3450C4', wash: '#E3E8FC' },
      personality: { color: '#6742BF', wash: '#ECE6FB' },
      family_love: { color: '#B32676', wash: '#FCE4F1' },
      positive: { color: '#177247', wash: '#DCF4E6' },
    },
  },
  dark: {
    well: '#060A15',
    page: '#0A1122',
    card: '#17233D',
    line: '#283C5E',
    ink: '#E2ECFB',
    quiet: '#9BB3D4',
    onFill: '#0A1122',
    accents: {
      action: { color: '#6FB3FF', wash: '#16305A' },
      done: { color: '#62D69C', wash: '#11362B' },
      caution: { color: '#F5B061', wash: '#3A2A17' },
      danger: { color: '#FF9A92', wash: '#451D22' },
      neutral: { color: '#9BB3D4', wash: '#060A15' },
      mental: { color: '#5CCBE6', wash: '#0F3140' },
      social: { color: '#F5B061', wash: '#3A2A17' },
      career: { color: '#9DB0FF', wash: '#1F2A5C' },
      personality: { color: '#BDA5FA', wash: '#2D2557' },
      family_love: { color: '#F791C8', wash: '#41203C' },
      positive: { color: '#62D69C', wash: '#11362B' },
    },
  },
};

/** The colours that have Tailwind classes, such as `bg-card` and `border-line`. */
export function getClassColors({ well, page, card, line, ink, accents }: Palette): Record<string, string> {
  return { well, page, card, line, ink, action: accents.action.color, 'action-wash': accents.action.wash };
}
