export const MOTIF_IDS = [
  'lantern',
  'bridge',
  'path',
  'birds',
  'boat',
  'cabin',
  'campfire',
  'lighthouse',
  'tree',
  'wildflowers',
  'cairn',
  'jetty',
  'waterfall',
  'stepping-stones',
  'swans',
  'reeds',
  'balloon',
  'heron',
  'windmill',
] as const;

export type MotifId = (typeof MOTIF_IDS)[number];
