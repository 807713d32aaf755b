export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  detail: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  reading: { fontSize: 18, lineHeight: 27, weight: 'regular' },
  section: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  heading: { fontSize: 22, lineHeight: 29, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  hero: { fontSize: 36, lineHeight: 44, weight: 'heavy' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES = { small: 0.9, standard: 1, large: 1.2 } as const;

export type TextSize = keyof typeof TEXT_SCALES;
