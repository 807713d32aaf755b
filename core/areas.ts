/** In display order. Titles are locale strings. */
export const AREA_IDS = ['mental', 'social', 'career', 'personality', 'family_love', 'positive'] as const;

export type AreaId = (typeof AREA_IDS)[number];

export function isAreaId(value: unknown): value is AreaId {
  return AREA_IDS.some((areaId) => areaId === value);
}
